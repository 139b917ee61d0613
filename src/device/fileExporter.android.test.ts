import { pickDirectory, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { fileExporter } from './fileExporter.android';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pickDirectory: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  AndroidScoped: { appendPath: (uri: string, name: string) => `${uri}%2F${name}` },
  FileSystem: { cp: jest.fn(), ls: jest.fn() },
}));

const TREE_URI = 'content://storage/tree/primary%3AMusic';
const CLIP_PATHS = ['export/low.wav', 'export/high.wav', 'export/phrase.wav'];
const CARD_PATH = 'export/card.png';
const CARD_URI = 'file:///cache/ambitus/export/card.png';

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  jest.mocked(pickDirectory).mockResolvedValue({ uri: TREE_URI });
  jest.mocked(FileSystem.ls).mockResolvedValue([]);
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: 'card (1).png', error: null }]);
});

describe('share on Android', () => {
  it.each([true, false])('reports an unknown outcome when success is %s', async success => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

    expect(await fileExporter.share(CLIP_PATHS, 'audio/wav')).toBe('unknown');
  });

  it('passes a single file as url', async () => {
    await fileExporter.share([CARD_PATH], 'image/png');

    expect(Share.open).toHaveBeenCalledWith({
      url: CARD_URI,
      type: 'image/png',
      failOnCancel: false,
    });
  });

  it('rejects when the sheet cannot open', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

    await expect(fileExporter.share(CLIP_PATHS, 'audio/wav')).rejects.toThrow('not_available');
  });
});

describe('save of one file on Android', () => {
  it('opens the save dialog with the name and type', async () => {
    await fileExporter.save([CARD_PATH], 'image/png');

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [CARD_URI],
      fileName: 'card.png',
      mimeType: 'image/png',
    });
  });

  it('returns the name that the dialog chose', async () => {
    expect(await fileExporter.save([CARD_PATH], 'image/png')).toEqual({
      status: 'saved',
      fileNames: ['card (1).png'],
    });
  });

  it('reports a dismissed dialog as cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileExporter.save([CARD_PATH], 'image/png')).toEqual({ status: 'cancelled' });
  });

  it('rejects when the response holds a write error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'No data' }]);

    await expect(fileExporter.save([CARD_PATH], 'image/png')).rejects.toThrow(
      'Saving export/card.png failed: No data',
    );
  });
});

describe('save of several files on Android', () => {
  it('copies each file into the picked directory', async () => {
    await fileExporter.save(CLIP_PATHS, 'audio/wav');

    expect(jest.mocked(FileSystem.cp).mock.calls).toEqual([
      ['/cache/ambitus/export/low.wav', `${TREE_URI}%2Flow.wav`],
      ['/cache/ambitus/export/high.wav', `${TREE_URI}%2Fhigh.wav`],
      ['/cache/ambitus/export/phrase.wav', `${TREE_URI}%2Fphrase.wav`],
    ]);
  });

  it('does not write to an existing name', async () => {
    jest.mocked(FileSystem.ls).mockResolvedValue(['high.wav']);

    await fileExporter.save(CLIP_PATHS, 'audio/wav');

    expect(FileSystem.cp).toHaveBeenCalledWith(
      '/cache/ambitus/export/high.wav',
      `${TREE_URI}%2Fhigh_2.wav`,
    );
  });

  it('returns the suffixed names', async () => {
    jest.mocked(FileSystem.ls).mockResolvedValue(['high.wav']);

    expect(await fileExporter.save(CLIP_PATHS, 'audio/wav')).toEqual({
      status: 'saved',
      fileNames: ['low_2.wav', 'high_2.wav', 'phrase_2.wav'],
    });
  });

  it('reports a dismissed picker as cancelled', async () => {
    jest.mocked(pickDirectory).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileExporter.save(CLIP_PATHS, 'audio/wav')).toEqual({ status: 'cancelled' });
  });

  it('rejects when only the first file is written', async () => {
    jest.mocked(FileSystem.cp).mockResolvedValueOnce().mockRejectedValue(new Error('ENOSPC'));

    await expect(fileExporter.save(CLIP_PATHS, 'audio/wav')).rejects.toThrow('ENOSPC');
  });
});
