import { STEP_DURATION_S, SUNG_STEPS } from '../../analysis/steps';
import { hasAnyFigure } from '../../analysis/summarizeTake';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { invalidReasonText, resultText } from '../../i18n/result';
import { stepText } from '../../i18n/take';
import { getRetrySteps } from '../../take/retrySteps';
import type { TakeResult } from '../../take/types';
import { STEP_ICONS } from '../intake/stepIcons';

interface InvalidStepsCardProps {
  result: TakeResult;
  onRetry(): void;
  onNewTake(): void;
}

/** Says why each invalid step could not be measured. It renders nothing for a valid take. */
export function InvalidStepsCard({ result, onRetry, onNewTake }: InvalidStepsCardProps) {
  const retrySteps = getRetrySteps(result.invalidReasons);
  if (retrySteps.length === 0) {
    return null;
  }
  const retryDurationS = retrySteps.reduce((sum, step) => sum + STEP_DURATION_S[step], 0);
  const isPartlyValid = hasAnyFigure(result.draft);

  return (
    <Notice
      icon="triangle-alert"
      tone="warning"
      title={isPartlyValid ? resultText.partlyValidTitle : resultText.nothingValidTitle}
    >
      {SUNG_STEPS.map(step => {
        const reason = result.invalidReasons[step];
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
      })}
      <AppText variant="detail" color="textSecondary">
        {result.canRetry ? resultText.retryHint(retryDurationS) : resultText.retryUnavailable}
      </AppText>
      <Row isSpread isWrapping>
        {/* Without a figure there is nothing to save, and Retry takes Save's place in the footer. */}
        {result.canRetry && isPartlyValid && (
          <Button label={resultText.retry} icon="rotate-ccw" variant="outline" onPress={onRetry} />
        )}
        <Button label={resultText.newTake} variant="text" onPress={onNewTake} />
      </Row>
    </Notice>
  );
}
