import fc from 'fast-check';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { openDatabase } from './database';
import { openRecords } from './openRecords';
import { DEFAULT_SETTINGS } from './recordsStore';

let services: FakeServices;
let entries: Map<string, string>;

async function launch() {
  return openRecords(await openDatabase(services.keyValueStore), services);
}

async function readStateAtNextLaunch() {
  return (await launch()).store.getState();
}

function resetDevice() {
  services = createFakeServices();
  entries = services.keyValueStore.entries;
}

beforeEach(resetDevice);

describe('launch', () => {
  test('a fresh install has no records and stores nothing', async () => {
    expect(await readStateAtNextLaunch()).toEqual({
      intakes: [],
      songs: [],
      settings: DEFAULT_SETTINGS,
      damagedCount: 0,
    });
    expect(entries.size).toBe(0);
  });

  test('intakes, songs and settings survive a restart', async () => {
    const records = await launch();
    const draft = buildIntakeDraft();
    await records.commitDraft(draft);
    await records.addSong(buildSong());
    await records.updateSettings({ a4Hz: 442 });

    expect(await readStateAtNextLaunch()).toMatchObject({
      intakes: [{ ...draft, userId: null, syncState: 'local' }],
      songs: [buildSong()],
      settings: { ...DEFAULT_SETTINGS, a4Hz: 442 },
    });
  });

  test('rejects when the store cannot be read', async () => {
    services.keyValueStore.failOnce('readAll');

    await expect(launch()).rejects.toThrow('readAll');
  });
});

describe('drafts', () => {
  const draft = buildIntakeDraft();

  test('a draft is not listed', async () => {
    const records = await launch();
    await records.writeDraft(draft);

    expect(records.store.getState().intakes).toEqual([]);
  });

  test('a draft that is found at launch becomes an intake', async () => {
    await (await launch()).writeDraft(draft);

    expect((await readStateAtNextLaunch()).intakes).toMatchObject([draft]);
    expect([...entries.keys()]).toEqual([`intakes/${draft.id}`]);
  });

  test('a draft that cannot be saved at launch is saved at the next', async () => {
    await (await launch()).writeDraft(draft);
    services.keyValueStore.failOnce('writeMany');
    await launch();

    expect((await readStateAtNextLaunch()).intakes).toMatchObject([draft]);
  });

  test('a discarded draft leaves no trace', async () => {
    const records = await launch();
    await Promise.all([records.writeDraft(draft), records.discardDraft(draft.id)]);

    expect(entries.size).toBe(0);
  });

  test('saving twice stores one intake', async () => {
    const records = await launch();
    await Promise.all([records.commitDraft(draft), records.commitDraft(draft)]);

    expect(records.store.getState().intakes).toHaveLength(1);
  });

  test('a draft written after its save does not bring a deleted intake back', async () => {
    const records = await launch();
    await records.commitDraft(draft);
    await records.writeDraft(draft);
    await records.deleteIntake(draft.id);

    expect((await readStateAtNextLaunch()).intakes).toEqual([]);
  });
});

describe('edits', () => {
  test('text is normalised, and blank optional text becomes null', async () => {
    const records = await launch();
    await records.addSong(buildSong({ title: ' Danny \u0000 Boy ', artist: '  ' }));
    await records.commitDraft(buildIntakeDraft({ tag: ' warm  up ' }));

    expect(records.store.getState()).toMatchObject({
      songs: [{ title: 'Danny Boy', artist: null }],
      intakes: [{ tag: 'warm up' }],
    });
  });

  test('updatedAt increases even when the clock is set back', async () => {
    const records = await launch();
    const draft = buildIntakeDraft();
    services.clock.setTime(Date.parse('2026-05-03T10:00:00Z'));
    await records.commitDraft(draft);
    services.clock.advanceTime(-60_000);
    await records.setIntakeTag(draft.id, 'later');

    expect(records.store.getState().intakes[0].updatedAt).toBe('2026-05-03T10:00:00.001Z');
  });

  test('saving one record writes only its key', async () => {
    const records = await launch();
    await records.commitDraft(buildIntakeDraft());
    const writeMany = jest.spyOn(services.keyValueStore, 'writeMany');
    const draft = buildIntakeDraft();
    await records.commitDraft(draft);

    expect(writeMany.mock.calls).toEqual([[{ [`intakes/${draft.id}`]: expect.any(String) }]]);
  });

  test('a list keeps its identity while its rows are unchanged', async () => {
    const records = await launch();
    await records.commitDraft(buildIntakeDraft());
    const { intakes } = records.store.getState();
    await records.addSong(buildSong());

    expect(records.store.getState().intakes).toBe(intakes);
  });

  test('concurrent settings changes are both kept', async () => {
    const records = await launch();
    await Promise.all([
      records.updateSettings({ a4Hz: 415 }),
      records.updateSettings({ haptics: false }),
    ]);

    expect((await readStateAtNextLaunch()).settings).toMatchObject({ a4Hz: 415, haptics: false });
  });

  test('intakes are listed newest first after any order of saves', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(20)), async days => {
        resetDevice();
        const records = await launch();
        const dates = days.map(day => new Date(Date.UTC(2026, 0, 1 + day)).toISOString());
        for (const createdAt of dates) {
          await records.commitDraft(buildIntakeDraft({ createdAt }));
        }

        const { intakes } = records.store.getState();
        expect(intakes.map(intake => intake.createdAt)).toEqual(dates.sort().reverse());
        expect((await readStateAtNextLaunch()).intakes).toEqual(intakes);
      }),
      { seed: 1 },
    );
  });

  test('editing a deleted song rejects', async () => {
    const records = await launch();
    await records.addSong(buildSong());
    const [{ id }] = records.store.getState().songs;
    await records.deleteSong(id);

    await expect(records.updateSong(id, buildSong())).rejects.toThrow('does not exist');
  });
});

describe('refused writes', () => {
  test.each([
    ['title', { title: ' ' }],
    ['title', { title: 'a'.repeat(81) }],
    ['originalKey', { originalKey: 'H major' }],
    ['melodyLowMidi', { melodyLowMidi: 73 }],
    ['melodyHighMidi', { melodyHighMidi: 72.5 }],
  ])('a song with an invalid %s is refused by name', async (field, overrides) => {
    await expect((await launch()).addSong(buildSong(overrides))).rejects.toThrow(field);
    expect(entries.size).toBe(0);
  });

  test('a figure that JSON cannot hold is refused', async () => {
    const draft = buildIntakeDraft({ noiseFloorDb: -Infinity });

    await expect((await launch()).commitDraft(draft)).rejects.toThrow('noiseFloorDb');
  });

  test('a title of 80 emoji is within the limit', async () => {
    await (await launch()).addSong(buildSong({ title: '🎤'.repeat(80) }));

    expect((await readStateAtNextLaunch()).songs).toHaveLength(1);
  });

  test('a failed write changes nothing and can be retried', async () => {
    const records = await launch();
    const draft = buildIntakeDraft();
    services.keyValueStore.failOnce('writeMany');

    await expect(records.commitDraft(draft)).rejects.toThrow('writeMany');
    expect(records.store.getState().intakes).toEqual([]);

    await records.commitDraft(draft);
    expect(records.store.getState().intakes).toMatchObject([draft]);
  });

  test('a deletion holds when its key cannot be removed until the next launch', async () => {
    const records = await launch();
    const draft = buildIntakeDraft();
    await records.commitDraft(draft);
    services.keyValueStore.failOnce('removeMany');
    await records.deleteIntake(draft.id);

    expect(await readStateAtNextLaunch()).toMatchObject({ intakes: [], damagedCount: 0 });
    expect(entries.size).toBe(0);
  });
});

describe('damaged records', () => {
  test.each<[string, (text: string) => string]>([
    ['truncated JSON', text => text.slice(0, 40)],
    ['an empty value', () => ''],
    ['JSON null', () => 'null'],
    ['a newer format', text => text.replace('"version":1', '"version":2')],
    ['a figure of the wrong type', text => text.replace('"lowestMidi":45', '"lowestMidi":"45"')],
    ['an impossible date', text => text.replace('2025-05-03', '2025-15-03')],
    ["another record's id", text => text.replace('"id":"', '"id":"0')],
  ])('%s hides no other record and is left untouched', async (_name, damageText) => {
    const [damaged, intact] = [buildIntakeDraft(), buildIntakeDraft()];
    const key = `intakes/${damaged.id}`;
    await (await launch()).commitDraft(damaged);
    const damagedText = damageText(entries.get(key) ?? '');
    entries.set(key, damagedText);

    await (await launch()).commitDraft(intact);

    expect(await readStateAtNextLaunch()).toMatchObject({ intakes: [intact], damagedCount: 1 });
    expect(entries.get(key)).toBe(damagedText);
  });

  test('a damaged value is moved, not overwritten, each time that its key is needed', async () => {
    for (const damagedText of ['first', 'second']) {
      entries.set('settings/current', damagedText);
      await (await launch()).updateSettings({ a4Hz: 442 });
    }

    expect([...entries.values()]).toEqual(expect.arrayContaining(['first', 'second']));
    expect(await readStateAtNextLaunch()).toMatchObject({
      settings: { a4Hz: 442 },
      damagedCount: 2,
    });
  });
});

describe('Delete all', () => {
  async function launchWithRecords() {
    entries.set('songs/damaged', '{');
    const records = await launch();
    await records.commitDraft(buildIntakeDraft());
    await records.writeDraft(buildIntakeDraft());
    await records.addSong(buildSong());
    await records.updateSettings({ a4Hz: 442 });
    return records;
  }

  test('removes records, drafts and damaged records, and keeps the settings', async () => {
    const records = await launchWithRecords();
    await records.deleteAll();

    expect(records.store.getState()).toMatchObject({ intakes: [], songs: [], damagedCount: 0 });
    expect([...entries.keys()]).toEqual(['settings/current']);
  });

  test('removes the cached files', async () => {
    await services.files.write('take/take.wav', new Uint8Array(1));
    await services.files.write('export/card.png', new Uint8Array(1));
    await (await launch()).deleteAll();

    expect(services.files.listPaths()).toEqual([]);
  });

  test('changes no record when its write fails', async () => {
    const records = await launchWithRecords();
    const [expectedState, expectedEntries] = [records.store.getState(), new Map(entries)];
    services.keyValueStore.failOnce('writeMany');

    await expect(records.deleteAll()).rejects.toThrow('writeMany');
    expect(records.store.getState()).toBe(expectedState);
    expect(entries).toEqual(expectedEntries);
  });
});
