import { StyleSheet } from 'react-native';
import { STEP_DURATION_S, type Step } from '../../analysis/steps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, RowFill } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { intakeText, stepText } from '../../i18n/take';
import { COMPACT_MAX_FONT_SCALE, radii, spacing, useLayout } from '../../theme';
import { Countdown } from './Countdown';
import { LevelMeter } from './LevelMeter';
import { NeedlePanel } from './NeedlePanel';
import { RoomPanel } from './RoomPanel';
import { STEP_ICONS } from './stepIcons';
import { StepPills } from './StepPills';
import { TracePanel } from './TracePanel';

function NextStep({ step }: { step: Step | undefined }) {
  return (
    <Card accessible style={styles.nextStep}>
      <Row gap={spacing.gap}>
        <Icon name={step ? STEP_ICONS[step] : 'flag'} />
        <AppText
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {intakeText.next}
        </AppText>
        <RowFill>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {step ? stepText[step].name : intakeText.nextResult}
          </AppText>
        </RowFill>
      </Row>
    </Card>
  );
}

function LivePanel({ step }: { step: Step }) {
  if (step === 'silence') {
    return <RoomPanel />;
  }
  return step === 'vowel' ? <NeedlePanel /> : <TracePanel step={step} />;
}

/**
 * The guide of the step being recorded. It renders once per step: each part that shows a live
 * reading subscribes by itself. Nothing here is a live region, as speech would be recorded.
 */
export function StepGuide({ steps, step }: { steps: readonly Step[]; step: Step }) {
  const { isShort } = useLayout();
  const stepNumber = steps.indexOf(step) + 1;
  return (
    <Screen
      title={intakeText.title}
      leading="cancel"
      testID={`intake-step-${step}`}
      trailing={
        <AppText
          variant="label"
          color="textSecondary"
          isTabular
          accessibilityLabel={intakeText.describePosition(stepNumber, steps.length)}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.position}
        >
          {intakeText.position(stepNumber, steps.length)}
        </AppText>
      }
      footer={<NextStep step={steps.at(stepNumber)} />}
    >
      {!isShort && <StepPills steps={steps} currentStep={step} />}
      <Row>
        <RowFill style={styles.instruction}>
          <AppText variant={isShort ? 'figure' : 'headline'} role="heading">
            {stepText[step].headline}
          </AppText>
          <AppText variant={isShort ? 'detail' : 'body'} maxFontSizeMultiplier={1.5}>
            {stepText[step].instruction}
          </AppText>
        </RowFill>
        <Countdown durationS={STEP_DURATION_S[step]} size={isShort ? 62 : 80} />
      </Row>
      <LivePanel step={step} />
      <LevelMeter isListeningToRoom={step === 'silence'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  position: { marginRight: spacing.gap },
  instruction: { gap: spacing.tight },
  nextStep: { paddingVertical: spacing.gap, borderRadius: radii.card },
});
