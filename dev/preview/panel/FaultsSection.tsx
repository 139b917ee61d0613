import type { PreviewDevice } from '../app/previewDevice';
import type { Faults } from '../options';
import { Section, Toggle } from './controls';

const FAULT_LABELS: [keyof Faults, string][] = [
  ['permissionDenied', 'Microphone access denied'],
  ['microphoneFailure', 'Microphone fails to start'],
  ['noisyRoom', 'Noisy room'],
  ['storageFailure', 'Saving records fails'],
  ['fileFailure', 'Writing audio fails'],
  ['exportFailure', 'Sharing and export fail'],
  ['offline', 'Offline'],
];

interface FaultsSectionProps {
  device: PreviewDevice | undefined;
  faults: Faults;
  onChange(faults: Faults): void;
}

export function FaultsSection({ device, faults, onChange }: FaultsSectionProps) {
  function switchApps() {
    device?.services.lifecycle.setState('background');
    device?.services.lifecycle.setState('active');
  }

  return (
    <Section title="Faults">
      {FAULT_LABELS.map(([fault, label]) => (
        <Toggle
          key={fault}
          label={label}
          isOn={Boolean(faults[fault])}
          onChange={isOn => onChange({ ...faults, [fault]: isOn })}
        />
      ))}
      <div className="actions">
        <button onClick={() => device?.pcmSource.interrupt()}>Interrupt with a call</button>
        <button onClick={switchApps}>Switch apps</button>
      </div>
    </Section>
  );
}
