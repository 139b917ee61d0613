import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import type { Clip } from '../../export/clips';
import { exportText } from '../../i18n/export';
import { resultText } from '../../i18n/result';
import { useGoBack } from '../../navigation/useGoBack';
import { spacing } from '../../theme';
import { ClipSlotsCard } from './ClipSlotsCard';

interface FinishedViewProps {
  status: keyof typeof exportText.finished;
  /** With their names at the destination. */
  clips: Clip[];
}

export function FinishedView({ status, clips }: FinishedViewProps) {
  const goBack = useGoBack();
  return (
    <Screen
      title={exportText.title}
      leading="back"
      footer={<Button label={exportText.backToResult} onPress={goBack} />}
    >
      <Card style={styles.confirmation}>
        <IconTile name="check" tone="success" size={64} />
        <AppText variant="headline" role="heading" align="center">
          {exportText.finished[status]}
        </AppText>
        <AppText color="textSecondary" align="center">
          {exportText.finishedMessage}
        </AppText>
      </Card>
      <ClipSlotsCard clips={clips} />
    </Screen>
  );
}

/** Shown when an export from an earlier visit to the screen completes during this one. */
export function AudioNotKeptView() {
  const goBack = useGoBack();
  return (
    <Screen title={exportText.title} leading="back">
      <EmptyState motif="trace" title={resultText.audioNotKept} message={exportText.notKeptMessage}>
        <Button label={exportText.backToResult} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    alignItems: 'center',
    paddingVertical: spacing.section,
  },
});
