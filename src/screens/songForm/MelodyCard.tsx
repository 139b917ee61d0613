import { useCallback, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { songFormText } from '../../i18n/songForm';
import { useSettings } from '../../model/hooks';
import { formatNote } from '../../music/notes';
import { parseNote } from '../../music/parseNote';
import { spacing, useLayout } from '../../theme';
import { FormTextField } from './FormTextField';
import { PianoInput } from './PianoInput';
import type { SongFormValues } from './songSchema';

const NOTE_FIELDS = ['melodyLow', 'melodyHigh'] as const;
type NoteField = (typeof NOTE_FIELDS)[number];

const TARGET_OPTIONS = NOTE_FIELDS.map(value => ({
  value,
  label: songFormText.pianoTargets[value],
}));

/** The melody's lowest and highest note, typed or played on the piano. */
export function MelodyCard() {
  const { accidentals } = useSettings();
  const { isLargeText } = useLayout();
  const { control, getValues, setFocus, setValue, trigger } = useFormContext<SongFormValues>();
  const [lowMidi, highMidi] = useWatch({ control, name: NOTE_FIELDS }).map(
    text => parseNote(text).midi,
  );
  const [targetField, setTargetField] = useState<NoteField>('melodyLow');

  /** The error for the order of the notes belongs to the highest, yet depends on both. */
  const validateNoteOrder = useCallback(() => {
    if (getValues('melodyHigh') !== '') {
      trigger('melodyHigh');
    }
  }, [getValues, trigger]);

  const setTargetNote = useCallback(
    (midi: number) => {
      setValue(targetField, formatNote(midi, accidentals), {
        shouldDirty: true,
        shouldTouch: true,
        shouldValidate: true,
      });
      validateNoteOrder();
      if (getValues('melodyHigh') === '') {
        setTargetField('melodyHigh');
      }
    },
    [accidentals, getValues, setValue, targetField, validateNoteOrder],
  );

  function getNoteFieldProps(name: NoteField) {
    return {
      name,
      label: songFormText.notes[name],
      placeholder: songFormText.notePlaceholders[name],
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
      onFocus: () => setTargetField(name),
    } as const;
  }

  return (
    <Card>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.column}>
          <FormTextField
            {...getNoteFieldProps('melodyLow')}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={validateNoteOrder}
            onSubmitEditing={() => setFocus('melodyHigh')}
          />
        </View>
        <View style={!isLargeText && styles.column}>
          <FormTextField {...getNoteFieldProps('melodyHigh')} returnKeyType="done" />
        </View>
      </View>
      <SegmentedControl<NoteField>
        label={songFormText.pianoTarget}
        options={TARGET_OPTIONS}
        value={targetField}
        onChange={setTargetField}
      />
      <PianoInput
        lowMidi={lowMidi}
        highMidi={highMidi}
        selectedMidi={targetField === 'melodyLow' ? lowMidi : highMidi}
        onPress={setTargetNote}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
