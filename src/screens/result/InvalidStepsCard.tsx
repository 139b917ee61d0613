import { getTotalDurationS, SUNG_STEPS } from '../../analysis/steps';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { invalidReasonText, resultText } from '../../i18n/result';
import { stepText } from '../../i18n/take';
import { getRetrySteps } from '../../take/retrySteps';
import type { TakeResult } from '../../take/types';
import { STEP_ICONS } from '../intake/stepIcons';

function InvalidSteps({ invalidReasons }: Pick<TakeResult, 'invalidReasons'>) {
  return SUNG_STEPS.map(step => {
    const reason = invalidReasons[step];
    return (
      reason && (
        <IconRow
          key={step}
          icon={STEP_ICONS[step]}
          title={stepText[step].name}
          detail={invalidReasonText[reason]}
        />
      )
    );
  });
}

interface InvalidStepsCardProps {
  result: TakeResult;
  onNewTake(): void;
}

/** Says why each invalid step could not be measured. It renders nothing for a valid take. */
export function PartlyValidCard({
  result,
  onRetry,
  onNewTake,
}: InvalidStepsCardProps & { onRetry(): void }) {
  const retrySteps = getRetrySteps(result.invalidReasons);
  if (retrySteps.length === 0) {
    return null;
  }
  const retryDurationS = getTotalDurationS(retrySteps);
  return (
    <Notice icon="triangle-alert" tone="warning" title={resultText.partlyValidTitle}>
      <InvalidSteps invalidReasons={result.invalidReasons} />
      <AppText variant="detail" color="textSecondary">
        {result.canRetry ? resultText.retryHint(retryDurationS) : resultText.retryUnavailable}
      </AppText>
      <Row isSpread isWrapping>
        {result.canRetry && (
          <Button label={resultText.retry} icon="rotate-ccw" variant="outline" onPress={onRetry} />
        )}
        <Button label={resultText.newTake} variant="text" onPress={onNewTake} />
      </Row>
    </Notice>
  );
}

/** Stands in for the chart when a take has no figure. The main action is in the screen's footer. */
export function NothingValidCard({ result, onNewTake }: InvalidStepsCardProps) {
  return (
    <EmptyState
      motif="brokenTrace"
      title={resultText.nothingValidTitle}
      message={resultText.nothingValidMessage}
    >
      <InvalidSteps invalidReasons={result.invalidReasons} />
      {result.canRetry && <Button label={resultText.newTake} variant="text" onPress={onNewTake} />}
    </EmptyState>
  );
}
