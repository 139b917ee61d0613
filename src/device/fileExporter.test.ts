import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fileExporter } from './fileExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  saveDocuments: jest.fn(),
}));

const PATHS = ['export/low.wav', 'export/high.wav'];
const URIS = ['file:///cache/ambitus/export/low.wav', 'file:///cache/ambitus/export/high.wav'];

function createDocument(name: string | null, error: string | null = null) {
  return { uri: 'file:///destination', name, error };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  jest.mocked(saveDocuments).mockResolvedValue([createDocument('low.wav')]);
});

describe('share on iOS', () => {
  it('passes file URIs and no file names', async () => {
    await fileExporter.share(PATHS, 'audio/wav');

    expect(Share.open).toHaveBeenCalledWith({ urls: URIS, type: 'audio/wav', failOnCancel: false });
  });

  it('reports a completed share', async () => {
    expect(await fileExporter.share(PATHS, 'audio/wav')).toBe('completed');
  });

  it('reports a dismissed sheet as cancelled', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({ success: false, dismissedAction: true, message: '' });

    expect(await fileExporter.share(PATHS, 'audio/wav')).toBe('cancelled');
  });

  it('rejects when the target fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

    await expect(fileExporter.share(PATHS, 'audio/wav')).rejects.toThrow('activityError');
  });
});

describe('save on iOS', () => {
  it('copies all files in one dialog', async () => {
    await fileExporter.save(PATHS, 'audio/wav');

    expect(saveDocuments).toHaveBeenCalledWith({ sourceUris: URIS, copy: true });
  });

  it('percent-encodes the URIs', async () => {
    await fileExporter.save(['export/F♯ #1.png'], 'image/png');

    expect(jest.mocked(saveDocuments).mock.calls[0][0].sourceUris).toEqual([
      'file:///cache/ambitus/export/F%E2%99%AF%20%231.png',
    ]);
  });

  it('returns the names at the destination', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([createDocument('low 2.wav'), createDocument('high 2.wav')]);

    expect(await fileExporter.save(PATHS, 'audio/wav')).toEqual({
      status: 'saved',
      fileNames: ['low 2.wav', 'high 2.wav'],
    });
  });

  it('returns the source name when the destination reports none', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([createDocument(null)]);

    expect(await fileExporter.save(['export/card.png'], 'image/png')).toEqual({
      status: 'saved',
      fileNames: ['card.png'],
    });
  });

  it('reports a dismissed dialog as cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileExporter.save(PATHS, 'audio/wav')).toEqual({ status: 'cancelled' });
  });

  it('rejects for any other error code', async () => {
    jest.mocked(saveDocuments).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(fileExporter.save(PATHS, 'audio/wav')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
