import { useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Tile } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { TextField } from '../../components/TextField';
import { showSuccessToast } from '../../components/Toast';
import { deleteAllText, settingsText } from '../../i18n/settings';
import { useAppModel, useRecordsState } from '../../model/hooks';
import { ActionRow, SettingsCard, ValueRow } from './SettingsRows';
import { matchDeleteWord } from './settingsRules';

export function RecordsCard() {
  const { records, account } = useAppModel();
  const intakeCount = useRecordsState(state => state.intakes.length);
  const songCount = useRecordsState(state => state.songs.length);
  const email = useStore(account.store, state => state.email);
  const [isConfirming, setIsConfirming] = useState(false);
  const [text, setText] = useState('');
  const match = matchDeleteWord(text);

  function openDialog() {
    setText('');
    setIsConfirming(true);
  }

  async function deleteAll() {
    if (await reportFailedWrite(records.deleteAll(), deleteAllText.failed)) {
      showSuccessToast(deleteAllText.deleted);
    }
  }

  return (
    <>
      <SettingsCard title={settingsText.recordsSection}>
        <ValueRow
          title={settingsText.stored}
          value={settingsText.recordCounts(intakeCount, songCount)}
        />
        {/* It stays enabled with no records: the account or the cache may still hold some. */}
        <ActionRow
          title={deleteAllText.action}
          icon="trash-2"
          color="danger"
          onPress={openDialog}
        />
      </SettingsCard>
      <ConfirmDialog
        isVisible={isConfirming}
        title={deleteAllText.title}
        message={deleteAllText.message}
        confirmLabel={deleteAllText.confirm}
        isConfirmDisabled={match !== 'complete'}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteAll}
      >
        <Tile>
          <AppText variant="detail">
            {email === null ? deleteAllText.signedOut : deleteAllText.signedIn(email)}
          </AppText>
        </Tile>
        <TextField
          label={deleteAllText.fieldLabel}
          value={text}
          error={match === 'mismatch' ? deleteAllText.mismatch : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setText}
        />
      </ConfirmDialog>
    </>
  );
}
