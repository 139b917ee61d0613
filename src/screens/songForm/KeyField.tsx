import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { RowFill } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spellOutAccidentals } from '../../i18n/format';
import { songFormText } from '../../i18n/songForm';
import { useSettings } from '../../model/hooks';
import {
  createKey,
  formatKey,
  formatTonic,
  parseKey,
  serializeKey,
  type Key,
  type KeyMode,
} from '../../music/keys';
import { SEMITONES_PER_OCTAVE } from '../../music/notes';
import { colors, radii, sizes, spacing, useLayout } from '../../theme';
import type { SongFormValues } from './songSchema';

const TONICS = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, tonic) => tonic);
const MODE_OPTIONS = (['major', 'minor'] as const).map(value => ({
  value,
  label: songFormText.modes[value],
}));

function KeyChoices({ value, onChange }: { value: Key | null; onChange(key: Key): void }) {
  const { accidentals } = useSettings();
  const { isLargeText } = useLayout();
  const [mode, setMode] = useState<KeyMode>(value?.mode ?? 'major');

  function changeMode(newMode: KeyMode) {
    setMode(newMode);
    if (value) {
      onChange(createKey(value.tonic, newMode));
    }
  }

  return (
    <>
      <SegmentedControl
        label={songFormText.mode}
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      <View role="radiogroup" aria-label={songFormText.tonic} style={styles.grid}>
        {TONICS.map(tonic => createKey(tonic, mode)).map(key => (
          <View key={key.tonic} style={[styles.cell, isLargeText && styles.wideCell]}>
            <Chip
              label={formatTonic(key, accidentals)}
              accessibleLabel={spellOutAccidentals(formatKey(key, accidentals))}
              role="radio"
              isSelected={key.tonic === value?.tonic}
              onPress={() => onChange(key)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

/** The form's key field, and the dialog that it opens. */
export function KeyField() {
  const { accidentals } = useSettings();
  const { field, fieldState } = useController<SongFormValues>({ name: 'originalKey' });
  const [isOpen, setIsOpen] = useState(false);
  const key = field.value === '' ? null : parseKey(field.value);
  const valueText = key ? formatKey(key, accidentals) : songFormText.chooseKey;
  const error = fieldState.error?.message;
  const close = () => setIsOpen(false);
  useAnnouncement(error);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  // Save focuses the first invalid field, which may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: open }));

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" aria-hidden>
        {songFormText.key}
      </AppText>
      <Touchable
        label={`${songFormText.key}: ${spellOutAccidentals(valueText)}`}
        onPress={open}
        style={[styles.value, !!error && styles.invalid]}
      >
        <RowFill>
          <AppText color={key ? 'text' : 'textSecondary'}>{valueText}</AppText>
        </RowFill>
        <Icon name="chevron-down" />
      </Touchable>
      {error ? (
        <AppText variant="detail" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      <Dialog
        isVisible={isOpen}
        title={songFormText.key}
        message={valueText}
        onClose={close}
        actions={<Button label={songFormText.done} onPress={close} />}
      >
        <KeyChoices value={key} onChange={newKey => field.onChange(serializeKey(newKey))} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  value: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.chip,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  invalid: { borderColor: colors.danger },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tight },
  cell: { width: '25%', padding: spacing.tight },
  wideCell: { width: '33.3%' },
});
