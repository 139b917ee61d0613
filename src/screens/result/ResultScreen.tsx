import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAnyFigure } from '../../analysis/summarizeTake';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { commonText } from '../../i18n/common';
import { resultText } from '../../i18n/result';
import { useAppModel, useTakeState } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { spacing } from '../../theme';
import { IntakeChart } from './IntakeChart';
import { NothingValidCard, PartlyValidCard } from './InvalidStepsCard';
import { PracticeNotice, ResultActions, ShareButton } from './ResultActions';
import { TagEditor } from './TagEditor';
import { TraceCard } from './TraceCard';

/** The result of the take that has just ended. Every way of leaving it saves, except Discard. */
export function ResultScreen({ navigation }: RootScreenProps<'Result'>) {
  const { take } = useAppModel();
  const goBack = useGoBack();
  const result = useTakeState(state => state.result);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const saveAndLeave = useExclusiveAction(async (action: NavigationAction) => {
    const openResult = take.store.getState().result;
    if (await reportFailedWrite(take.save(), resultText.saveFailed)) {
      if (openResult && !openResult.isClosed && hasAnyFigure(openResult.draft)) {
        showSuccessToast(resultText.saved);
      }
      navigation.dispatch(action);
    }
  });
  usePreventRemove(true, ({ data }) => saveAndLeave.run(data.action));

  const discardAndLeave = useExclusiveAction(async () => {
    if (await reportFailedWrite(take.discard(), resultText.discardFailed)) {
      goBack();
    }
  });
  // A screen that opened during the write would be the one that going back closes.
  const isLeaving = saveAndLeave.isRunning || discardAndLeave.isRunning;

  if (!result) {
    return null;
  }
  const { draft } = result;
  const hasFigures = hasAnyFigure(draft);
  const retry = () => navigation.navigate('Intake', { mode: 'retry' });
  const startNewTake = () => navigation.isFocused() && navigation.replace('Ready');

  function renderPrimaryButton(canRetry: boolean) {
    if (hasFigures) {
      return <Button label={commonText.save} icon="check" onPress={goBack} style={styles.fill} />;
    }
    return canRetry ? (
      <Button label={resultText.retry} icon="rotate-ccw" onPress={retry} style={styles.fill} />
    ) : (
      <Button label={resultText.newTake} onPress={startNewTake} style={styles.fill} />
    );
  }

  return (
    <View collapsable={false} style={[styles.fill, isLeaving && styles.untouchable]}>
      <Screen
        title={resultText.title}
        leading="back"
        trailing={hasFigures && <ShareButton intake={draft} />}
        hasFooterDivider
        footer={
          <>
            <Row gap={spacing.gap}>
              <Button
                label={resultText.discard}
                variant="dangerText"
                onPress={hasFigures ? () => setIsConfirmingDiscard(true) : discardAndLeave.run}
                style={styles.discard}
              />
              {renderPrimaryButton(result.canRetry)}
            </Row>
            <PracticeNotice />
          </>
        }
      >
        {hasFigures ? (
          <>
            {result.hasStorageFailed && (
              <Notice icon="circle-alert" tone="danger" {...resultText.saveFailed} />
            )}
            <PartlyValidCard result={result} onRetry={retry} onNewTake={startNewTake} />
            <IntakeChart intake={draft} />
            <TraceCard trace={result.trace} />
            <TagEditor tag={draft.tag} onChange={take.setTag} />
            <ResultActions intake={draft} hasAudio={result.hasAudio} />
          </>
        ) : (
          <NothingValidCard result={result} onNewTake={startNewTake} />
        )}
        <ConfirmDialog
          isVisible={isConfirmingDiscard}
          title={resultText.discardTitle}
          message={resultText.discardMessage}
          confirmLabel={resultText.confirmDiscard}
          cancelLabel={resultText.keep}
          onClose={() => setIsConfirmingDiscard(false)}
          onConfirm={discardAndLeave.run}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  discard: { paddingHorizontal: spacing.gap },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
