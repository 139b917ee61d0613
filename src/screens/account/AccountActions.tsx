import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { Icon, type IconName } from '../../components/Icon';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { RowFill } from '../../components/Row';
import { showSuccessToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { accountText } from '../../i18n/account';
import { useAppModel } from '../../model/hooks';
import { colors, sizes, spacing } from '../../theme';
import { showFailureToast } from './showFailureToast';
import { useAccountState } from './useAccountState';

interface ActionRowProps {
  icon: IconName;
  text: { title: string; detail: string };
  onPress(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled: boolean;
}

function ActionRow({ icon, text, onPress, isDestructive, isBusy, isDisabled }: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'accent';
  return (
    <Touchable
      label={text.title}
      accessibilityHint={text.detail}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => isBusy || onPress()}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <RowFill>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {text.title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {text.detail}
        </AppText>
      </RowFill>
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
    </Touchable>
  );
}

export function AccountActions() {
  const { account } = useAppModel();
  const pendingCount = useAccountState(state => state.pendingCount);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const { signOut, deleteAccount, failures } = accountText;

  const download = useExclusiveAction(() =>
    account.downloadData().catch(error => showFailureToast(failures.download, error)),
  );
  const deletion = useExclusiveAction(() =>
    account.deleteAccount().then(
      () => showSuccessToast(deleteAccount.done),
      error => showFailureToast(failures.deleteAccount, error),
    ),
  );

  return (
    <>
      <Card style={styles.card}>
        <ActionRow
          icon="download"
          text={accountText.download}
          onPress={download.run}
          isBusy={download.isRunning}
          isDisabled={deletion.isRunning}
        />
        <Divider />
        {/* iOS cannot present the share sheet over a dialog, so a download disables these two. */}
        <ActionRow
          icon="log-out"
          text={signOut}
          onPress={() => setOpenDialog('signOut')}
          isDisabled={download.isRunning || deletion.isRunning}
        />
        <Divider />
        <ActionRow
          icon="trash-2"
          text={deleteAccount}
          onPress={() => setOpenDialog('deleteAccount')}
          isDestructive
          isBusy={deletion.isRunning}
          isDisabled={download.isRunning}
        />
      </Card>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={signOut.confirmTitle}
        message={
          pendingCount > 0 ? signOut.confirmPendingMessage(pendingCount) : signOut.confirmMessage
        }
        confirmLabel={signOut.confirm}
        onClose={() => setOpenDialog(null)}
        onConfirm={() => reportFailedWrite(account.signOut())}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deleteAccount'}
        title={deleteAccount.confirmTitle}
        message={deleteAccount.confirmMessage}
        confirmLabel={deleteAccount.confirm}
        onClose={() => setOpenDialog(null)}
        onConfirm={deletion.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tight },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.chip,
  },
});
