import { createSampleHistory } from '../../sampleData/sampleHistory';
import { createSampleSongs } from '../../sampleData/sampleSongs';
import type { RecordsSeed } from '../../sampleData/seedRecords';
import type { PreviewDevice } from '../app/previewDevice';
import { Section } from './controls';

interface DataSectionProps {
  device: PreviewDevice | undefined;
  onRestart(): void;
}

export function DataSection({ device, onRestart }: DataSectionProps) {
  async function addRecords(seed: RecordsSeed) {
    await device?.storage.addRecords(seed);
    onRestart();
  }

  function eraseStorage() {
    device?.storage.clear();
    onRestart();
  }

  return (
    <Section title="Sample data">
      <div className="actions">
        <button
          disabled={!device}
          onClick={() => addRecords({ intakes: createSampleHistory(12, Date.now()) })}
        >
          Add sample history
        </button>
        <button disabled={!device} onClick={() => addRecords({ songs: createSampleSongs(6) })}>
          Add sample songs
        </button>
        <button onClick={onRestart}>Restart app</button>
        <button disabled={!device} onClick={eraseStorage}>
          Erase storage
        </button>
      </div>
    </Section>
  );
}
