import { StyleSheet } from 'react-native';
import { Tile } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { showSuccessToast } from '../../components/Toast';
import { commonText } from '../../i18n/common';
import { historyText } from '../../i18n/history';
import { resultText } from '../../i18n/result';
import { useAppModel } from '../../model/hooks';
import type { Intake } from '../../records/types';
import { IntakeSummary, useIntakeText } from './IntakeSummary';

interface DeleteIntakeDialogProps {
  intake: Intake;
  isVisible: boolean;
  onClose(): void;
}

/** Names `intake`, and deletes it on confirmation. */
export function DeleteIntakeDialog({ intake, isVisible, onClose }: DeleteIntakeDialogProps) {
  const { records } = useAppModel();
  const text = useIntakeText(intake);

  async function deleteIntake() {
    if (await reportFailedWrite(records.deleteIntake(intake.id), historyText.deleteFailed)) {
      showSuccessToast(historyText.deleted);
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={resultText.deleteTitle}
      message={resultText.deleteMessage}
      confirmLabel={commonText.delete}
      onClose={onClose}
      onConfirm={deleteIntake}
    >
      <Tile style={styles.intake}>
        <IntakeSummary text={text} />
      </Tile>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  intake: { flexDirection: 'row' },
});
