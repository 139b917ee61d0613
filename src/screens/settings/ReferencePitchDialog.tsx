import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { commonText } from '../../i18n/common';
import { referencePitchText } from '../../i18n/settings';
import { MAX_A4_HZ, MIN_A4_HZ } from '../../records/inputRules';
import { parseA4Text } from './settingsRules';

interface ReferencePitchDialogProps {
  isVisible: boolean;
  a4Hz: number;
  /** Rejects when the value cannot be stored. */
  onSubmit(a4Hz: number): Promise<void>;
  onClose(): void;
}

export function ReferencePitchDialog({
  isVisible,
  a4Hz,
  onSubmit,
  onClose,
}: ReferencePitchDialogProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const text = typedText ?? String(a4Hz);

  function changeText(newText: string | null) {
    setTypedText(newText);
    setError(undefined);
  }

  async function submitText() {
    const parsed = parseA4Text(text);
    if ('error' in parsed) {
      setError(parsed.error);
      return;
    }
    // The dialog covers toasts, so a failed write is reported under the field.
    const { title, message } = commonText.writeFailed;
    await onSubmit(parsed.a4Hz).then(onClose, () => setError(`${title}. ${message}`));
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={referencePitchText.title}
      onClose={onClose}
      onHidden={() => changeText(null)}
      actions={
        <>
          <Button label={referencePitchText.confirm} onPress={submitText} />
          <Button label={commonText.cancel} variant="text" onPress={onClose} />
        </>
      }
    >
      <TextField
        label={referencePitchText.fieldLabel}
        value={text}
        hint={referencePitchText.hint(MIN_A4_HZ, MAX_A4_HZ)}
        error={error}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
