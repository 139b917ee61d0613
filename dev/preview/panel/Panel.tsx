import { useCallback, useEffect, useRef, useState } from 'react';
import type { TakeAudio } from '../../fakes/takePlayer';
import { writeOptions, type PreviewOptions } from '../options';
import { SCREEN_SIZES } from '../screenSizes';
import { ActivitySection } from './ActivitySection';
import { AudioSection } from './AudioSection';
import { Choice, Section, Toggle } from './controls';
import { DataSection } from './DataSection';
import { FaultsSection } from './FaultsSection';
import { PhoneFrame } from './PhoneFrame';
import { usePolledValue } from './usePolledValue';

const SIZE_CHOICES = [
  { value: SCREEN_SIZES.small, label: 'Small phone' },
  { value: SCREEN_SIZES.phone, label: 'Phone' },
  { value: SCREEN_SIZES.tablet, label: 'Tablet' },
];

export function Panel({ initialOptions }: { initialOptions: PreviewOptions }) {
  const [options, setOptions] = useState(initialOptions);
  const [recordedSteps, setRecordedSteps] = useState<TakeAudio['steps']>();
  const [size, setSize] = useState(SCREEN_SIZES.phone);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const device = usePolledValue(
    useCallback(() => frameRef.current?.contentWindow?.ambitusDevice, []),
    100,
  );

  useEffect(() => device?.applyOptions(options, recordedSteps), [device, options, recordedSteps]);

  function changeOptions(changes: Partial<PreviewOptions>) {
    const changedOptions = { ...options, ...changes };
    writeOptions(changedOptions);
    setOptions(changedOptions);
  }

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <PhoneFrame ref={frameRef} size={size} />
      <aside aria-label="Preview controls">
        <header>
          <h1>Ambitus preview</h1>
          <p>The phone app on a simulated device. Nothing in this panel ships.</p>
        </header>
        <div className="sections">
          <AudioSection
            options={options}
            onChange={changeOptions}
            onRecordingChange={setRecordedSteps}
          />
          <DataSection device={device} onRestart={restartApp} />
          <FaultsSection
            device={device}
            faults={options.faults}
            onChange={faults => changeOptions({ faults })}
          />
          <Section title="Screen">
            <Choice label="Size" choices={SIZE_CHOICES} value={size} onChange={setSize} />
            <Toggle
              label="200% text"
              isOn={options.fontScale > 1}
              onChange={isOn => {
                changeOptions({ fontScale: isOn ? 2 : 1 });
                restartApp();
              }}
            />
          </Section>
          <ActivitySection services={device?.services} />
        </div>
      </aside>
    </main>
  );
}
