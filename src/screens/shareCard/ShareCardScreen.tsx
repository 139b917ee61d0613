import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { CARD_PIXEL_SIZE } from '../../export/card/renderCard';
import { exportFiles } from '../../export/exportFiles';
import { useExport } from '../../export/useExport';
import { commonText } from '../../i18n/common';
import { describeCard, shareCardText } from '../../i18n/shareCard';
import { useAppModel, useSettings } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ExportButtons } from '../export/ExportButtons';
import { CardPreview } from './CardPreview';
import { useRenderedCard } from './useRenderedCard';

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>) {
  const { intake } = route.params;
  const { services } = useAppModel();
  const { accidentals } = useSettings();
  const { card, retry } = useRenderedCard(intake, accidentals);
  const readyCard = typeof card === 'object' ? card : null;

  const { runningMethod, startExport } = useExport(async options => {
    if (!readyCard) {
      return { status: 'cancelled' };
    }
    const { fileName, pngBytes } = readyCard;
    const outcome = await exportFiles(services, {
      ...options,
      mimeType: 'image/png',
      files: [{ name: fileName, write: path => services.files.write(path, pngBytes) }],
    });
    if (outcome.status === 'saved') {
      showSuccessToast(shareCardText.saved(outcome.fileNames[0]));
    } else if (outcome.status === 'shared') {
      showSuccessToast(shareCardText.shared);
    }
    return outcome;
  });

  if (card === 'failed') {
    return (
      <Screen title={shareCardText.title} leading="back">
        <EmptyState
          motif="brokenTrace"
          title={shareCardText.failedTitle}
          message={shareCardText.failedMessage}
        >
          <Button label={commonText.tryAgain} icon="rotate-ccw" onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={shareCardText.title}
      leading="back"
      hasFooterDivider
      footer={
        <ExportButtons
          primary={{ method: 'share', label: shareCardText.share, icon: 'share' }}
          secondary={{ method: 'save', label: shareCardText.save, icon: 'download' }}
          runningMethod={runningMethod}
          isDisabled={!readyCard}
          onExport={startExport}
        />
      }
    >
      <View style={styles.content}>
        <CardPreview
          uri={readyCard?.previewUri ?? null}
          label={describeCard(intake, accidentals)}
        />
        <Card>
          <IconRow
            icon="shield-check"
            title={shareCardText.contentsTitle}
            detail={shareCardText.contentsDetail(CARD_PIXEL_SIZE.width, CARD_PIXEL_SIZE.height)}
          />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
});
