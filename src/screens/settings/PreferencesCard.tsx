import { reportFailedWrite } from '../../components/reportFailedWrite';
import { SegmentedControl } from '../../components/SegmentedControl';
import { referencePitchText, settingsText } from '../../i18n/settings';
import { useAppModel, useSettings } from '../../model/hooks';
import { formatNote, STANDARD_A4_HZ } from '../../music/notes';
import type { Settings } from '../../records/types';
import { ReferencePitchRow } from './ReferencePitchRow';
import { ActionRow, ControlRow, SettingsCard, SwitchRow } from './SettingsRows';
import { useUpdateSettings } from './useUpdateSettings';

const ACCIDENTAL_OPTIONS = [
  { value: 'sharp', label: settingsText.sharps },
  { value: 'flat', label: settingsText.flats },
] as const;

/** Three black keys, whose names show the effect of the setting. */
const EXAMPLE_MIDIS = [58, 61, 66];

export function PreferencesCard() {
  const { services } = useAppModel();
  const { a4Hz, accidentals, haptics } = useSettings();
  const updateSettings = useUpdateSettings();
  const saveChanges = (changes: Partial<Settings>) =>
    reportFailedWrite(updateSettings(() => changes));

  async function setHaptics(isOn: boolean) {
    if ((await saveChanges({ haptics: isOn })) && isOn) {
      services.haptics.tap();
    }
  }

  return (
    <SettingsCard title={settingsText.intakeSection}>
      <ControlRow
        title={settingsText.noteNames}
        detail={EXAMPLE_MIDIS.map(midi => formatNote(midi, accidentals)).join(', ')}
      >
        <SegmentedControl
          label={settingsText.noteNames}
          options={ACCIDENTAL_OPTIONS}
          value={accidentals}
          onChange={value => saveChanges({ accidentals: value })}
        />
      </ControlRow>
      <SwitchRow
        title={settingsText.haptics}
        detail={settingsText.hapticsDetail}
        isOn={haptics}
        onChange={setHaptics}
      />
      <ReferencePitchRow updateSettings={updateSettings} />
      {a4Hz !== STANDARD_A4_HZ && (
        <ActionRow
          title={referencePitchText.reset(STANDARD_A4_HZ)}
          icon="rotate-ccw"
          color="accent"
          onPress={() => saveChanges({ a4Hz: STANDARD_A4_HZ })}
        />
      )}
    </SettingsCard>
  );
}
