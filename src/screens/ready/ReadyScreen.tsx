import { StyleSheet } from 'react-native';
import { STEP_DURATION_S, STEPS } from '../../analysis/steps';
import { Motif } from '../../charts/Motif';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { Row, RowFill } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { readyText, stepText } from '../../i18n/take';
import { useSettings } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { STEP_ICONS } from '../intake/stepIcons';

export function ReadyScreen({ navigation }: RootScreenProps<'Ready'>) {
  const { haptics } = useSettings();
  const { isTall, cardContentWidth } = useLayout();

  function begin() {
    if (navigation.isFocused()) {
      navigation.replace('Intake', { mode: 'full' });
    }
  }

  return (
    <Screen
      title={readyText.title}
      leading="back"
      footer={<Button label={readyText.begin} icon="mic" onPress={begin} />}
    >
      <AppText variant="headline" role="heading">
        {readyText.headline}
      </AppText>
      <AppText>{`${readyText.distance} ${haptics ? readyText.hapticCue : readyText.visualCue}`}</AppText>
      <Card style={[styles.steps, isTall && styles.tallSteps]}>
        {isTall && <Motif name="trace" width={cardContentWidth} />}
        {STEPS.map(step => (
          <IconRow
            key={step}
            icon={STEP_ICONS[step]}
            title={stepText[step].name}
            detail={stepText[step].summary}
            trailing={
              <AppText variant="detail" color="textSecondary" isTabular>
                {readyText.duration(STEP_DURATION_S[step])}
              </AppText>
            }
          />
        ))}
      </Card>
      <Row style={styles.caution}>
        <Icon name="heart" size={18} color="textSecondary" />
        <RowFill>
          <AppText variant="detail" color="textSecondary">
            {readyText.caution}
          </AppText>
        </RowFill>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.card },
  tallSteps: { gap: spacing.section, paddingVertical: spacing.section },
  caution: { paddingHorizontal: spacing.tight },
});
