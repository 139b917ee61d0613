import { useState } from 'react';
import type { TakeAudio } from '../../fakes/takePlayer';
import type { SampleTakeOptions } from '../../voice/sampleTake';
import type { AudioSource, PreviewOptions } from '../options';
import { Choice, Section, Toggle } from './controls';
import { decodeTake } from './decodeTake';

const SOURCES: { value: AudioSource; label: string }[] = [
  { value: 'microphone', label: 'Microphone' },
  { value: 'singer', label: 'Sample singer' },
  { value: 'file', label: 'WAV file' },
];

/** The baritone is the generated singer's default voice. */
const VOICES: { label: string; value: Partial<SampleTakeOptions> }[] = [
  { label: 'Bass', value: { lowMidi: 40, highMidi: 63, vowelMidi: 50.12, phraseMidi: 45 } },
  { label: 'Baritone', value: {} },
  { label: 'Alto', value: { lowMidi: 53, highMidi: 76, vowelMidi: 63.91, phraseMidi: 58 } },
  { label: 'Soprano', value: { lowMidi: 60, highMidi: 84, vowelMidi: 69.05, phraseMidi: 65 } },
];

interface AudioSectionProps {
  options: PreviewOptions;
  onChange(changes: Partial<PreviewOptions>): void;
  onRecordingChange(steps: TakeAudio['steps']): void;
}

export function AudioSection({ options, onChange, onRecordingChange }: AudioSectionProps) {
  const { audioSource, singer } = options;
  const { silentSteps = [] } = singer;
  const [fileMessage, setFileMessage] = useState(
    'Choose a 40-second take. Until then the sample singer sings.',
  );

  async function loadFile(file: File) {
    try {
      onRecordingChange(await decodeTake(file));
      setFileMessage(`${file.name} plays when a take starts.`);
    } catch {
      setFileMessage(`${file.name} is not an audio file that this browser can read.`);
    }
  }

  return (
    <Section title="Audio source">
      <Choice
        label="Source"
        choices={SOURCES}
        value={audioSource}
        onChange={value => onChange({ audioSource: value })}
      />
      {audioSource === 'microphone' && <p>Sing into this computer’s microphone.</p>}
      {audioSource === 'singer' && (
        <>
          <Choice
            label="Voice"
            choices={VOICES}
            value={VOICES.find(voice => voice.value.lowMidi === singer.lowMidi)?.value ?? singer}
            onChange={voice => onChange({ singer: { ...voice, silentSteps } })}
          />
          <Toggle
            label="Stay silent in the glides"
            isOn={silentSteps.length > 0}
            onChange={isOn =>
              onChange({ singer: { ...singer, silentSteps: isOn ? ['glideUp', 'glideDown'] : [] } })
            }
          />
        </>
      )}
      {audioSource === 'file' && (
        <>
          <input
            type="file"
            accept=".wav,audio/wav"
            aria-label="Take file"
            onChange={({ target }) => target.files?.[0] && loadFile(target.files[0])}
          />
          <p>{fileMessage}</p>
        </>
      )}
    </Section>
  );
}
