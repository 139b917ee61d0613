import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { commonText } from '../../i18n/common';
import { failureText, intakeText } from '../../i18n/take';
import { useAppModel, useTakeState } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import type { TakeProgress } from '../../take/types';
import { colors, spacing } from '../../theme';
import { StepGuide } from './StepGuide';

function CenteredScreen({ children }: { children?: ReactNode }) {
  return (
    <Screen title={intakeText.title} leading="cancel">
      <View style={styles.centered}>{children}</View>
    </Screen>
  );
}

/** Why the microphone has stopped early. While it records, speech would enter the take. */
function getStopAnnouncement(progress: TakeProgress): string | undefined {
  if (progress.status === 'failed') {
    return failureText[progress.failure].title;
  }
  return progress.status === 'noisyRoom' ? intakeText.noisyTitle : undefined;
}

export function IntakeScreen({ navigation, route }: RootScreenProps<'Intake'>) {
  const { mode } = route.params;
  const { take } = useAppModel();
  const goBack = useGoBack();
  const progress = useTakeState(state => state.progress);
  const canRestart = useTakeState(state => mode === 'full' || !!state.result?.canRetry);
  // Until this screen has started its own recording, `progress` is that of an earlier one.
  const [hasStarted, setHasStarted] = useState(false);
  const isDone = hasStarted && progress.status === 'done';

  useEffect(() => {
    take.start(mode);
    setHasStarted(true);
    return take.cancel;
  }, [take, mode]);

  useAnnouncement(getStopAnnouncement(progress));

  // A complete take always reaches its result.
  usePreventRemove(progress.status === 'analyzing', () => undefined);

  useEffect(() => {
    if (isDone && mode === 'retry') {
      navigation.goBack();
    } else if (isDone) {
      navigation.replace('Result');
    }
  }, [navigation, isDone, mode]);

  if (!hasStarted) {
    return <CenteredScreen />;
  }
  switch (progress.status) {
    case 'idle':
      return <CenteredScreen />;
    case 'recording':
      return <StepGuide steps={progress.steps} step={progress.step} />;
    case 'noisyRoom':
      return (
        <CenteredScreen>
          <EmptyState motif="noise" title={intakeText.noisyTitle} message={intakeText.noisyMessage}>
            <Button label={intakeText.retry} icon="rotate-ccw" onPress={() => take.start(mode)} />
            <Button label={intakeText.continue} variant="text" onPress={take.continueInNoisyRoom} />
          </EmptyState>
        </CenteredScreen>
      );
    case 'failed':
      return (
        <CenteredScreen>
          <EmptyState motif="brokenTrace" {...failureText[progress.failure]}>
            {canRestart && (
              <Button
                label={commonText.tryAgain}
                icon="rotate-ccw"
                onPress={() => take.start(mode)}
              />
            )}
            <Button
              label={mode === 'retry' ? intakeText.backToResult : commonText.close}
              variant="text"
              onPress={goBack}
            />
          </EmptyState>
        </CenteredScreen>
      );
    case 'analyzing':
    case 'done':
      return (
        <CenteredScreen>
          <ActivityIndicator size="large" color={colors.accent} aria-label={intakeText.analyzing} />
          <AppText variant="figure" align="center">
            {intakeText.analyzing}
          </AppText>
          <AppText color="textSecondary" align="center">
            {intakeText.analyzingDetail}
          </AppText>
        </CenteredScreen>
      );
  }
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
});
