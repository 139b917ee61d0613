import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { exportClips, listClips, renameClips, type Clip } from '../../export/clips';
import type { ExportOutcome } from '../../export/exportFiles';
import { useExport } from '../../export/useExport';
import { exportText } from '../../i18n/export';
import { useAppModel, useTakeState } from '../../model/hooks';
import type { TakeResult } from '../../take/types';
import { spacing } from '../../theme';
import { ClipSlotsCard } from './ClipSlotsCard';
import { ClipTraces } from './ClipTraces';
import { ExportButtons } from './ExportButtons';
import { AudioNotKeptView, FinishedView } from './ExportEndViews';

function InvalidClipsNotice({ clips, canRetry }: { clips: Clip[]; canRetry: boolean }) {
  const invalidCount = clips.filter(clip => clip.invalidReason).length;
  if (invalidCount === 0) {
    return null;
  }
  const { invalidMessage, retryAdvice } = exportText;
  return (
    <Notice
      icon="triangle-alert"
      tone="warning"
      title={exportText.invalidTitle(invalidCount)}
      message={canRetry ? `${invalidMessage} ${retryAdvice}` : invalidMessage}
    />
  );
}

/** `isScreenClosed` is true when the singer left the screen during the export. */
function announceOutcome({ status }: ExportOutcome, isScreenClosed: boolean) {
  if (status === 'unknown') {
    AccessibilityInfo.announceForAccessibility(exportText.unknownTitle);
  } else if (status === 'saved' || status === 'shared') {
    const title = exportText.finished[status];
    if (isScreenClosed) {
      showSuccessToast({ title });
    } else {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }
}

function TakeExport({ result }: { result: TakeResult }) {
  const model = useAppModel();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const { runningMethod, startExport } = useExport(async options => {
    const newOutcome = await exportClips(model, result, options);
    setOutcome(newOutcome);
    announceOutcome(newOutcome, options.signal.aborted);
    return newOutcome;
  });
  const clips = listClips(result);

  if (outcome?.status === 'saved' || outcome?.status === 'shared') {
    return <FinishedView status={outcome.status} clips={renameClips(clips, outcome.fileNames)} />;
  }
  if (!result.hasAudio && !runningMethod) {
    return <AudioNotKeptView />;
  }
  const isOutcomeUnknown = outcome?.status === 'unknown';
  return (
    <Screen
      // A new key scrolls back to the top, where the notice appears.
      key={String(isOutcomeUnknown)}
      title={exportText.title}
      leading="back"
      hasFooterDivider
      footer={
        <ExportButtons
          primary={{ method: 'save', label: exportText.save, icon: 'folder-down' }}
          secondary={{ method: 'share', label: exportText.share, icon: 'share' }}
          runningMethod={runningMethod}
          onExport={startExport}
        />
      }
    >
      {isOutcomeUnknown && (
        <Notice
          icon="info"
          tone="accent"
          title={exportText.unknownTitle}
          message={exportText.unknownMessage}
        />
      )}
      <InvalidClipsNotice clips={clips} canRetry={result.canRetry} />
      <Card>
        <View style={styles.heading}>
          <AppText variant="figure" role="heading">
            {exportText.headline}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {`${exportText.format} ${exportText.deletion}`}
          </AppText>
        </View>
        <ClipTraces clips={clips} trace={result.trace} />
      </Card>
      <ClipSlotsCard clips={clips} />
    </Screen>
  );
}

export function ExportScreen() {
  const result = useTakeState(state => state.result);
  return result ? <TakeExport result={result} /> : <AudioNotKeptView />;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight },
});
