import * as nativeFs from '@dr.pogodin/react-native-fs';
import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
  write: jest.fn(),
  writeFile: jest.fn(),
}));

const fs = jest.mocked(nativeFs);
const PATH = 'take/take.wav';
const ABSOLUTE_PATH = '/cache/ambitus/take/take.wav';
const BYTES = Uint8Array.of(0, 128, 255);
const BYTES_BASE64 = 'AID/';

beforeEach(() => jest.resetAllMocks());

describe('write', () => {
  it('writes the bytes as base64 in the cache', async () => {
    await fileStore.write(PATH, BYTES);

    expect(fs.writeFile).toHaveBeenCalledWith(ABSOLUTE_PATH, BYTES_BASE64, 'base64');
  });

  it('creates the parent directory', async () => {
    await fileStore.write(PATH, BYTES);

    expect(fs.mkdir).toHaveBeenCalledWith('/cache/ambitus/take');
  });

  it('rejects when the storage is full', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(fileStore.write(PATH, BYTES)).rejects.toThrow('ENOSPC');
  });
});

describe('append', () => {
  it('appends the bytes as base64', async () => {
    await fileStore.append(PATH, BYTES);

    expect(fs.appendFile).toHaveBeenCalledWith(ABSOLUTE_PATH, BYTES_BASE64, 'base64');
  });

  it('waits for an earlier write', async () => {
    const operations: string[] = [];
    fs.mkdir.mockImplementation(() => new Promise(resolve => setImmediate(resolve)));
    fs.writeFile.mockImplementation(async () => {
      operations.push('write');
    });
    fs.appendFile.mockImplementation(async () => {
      operations.push('append');
    });

    await Promise.all([fileStore.write(PATH, BYTES), fileStore.append(PATH, BYTES)]);

    expect(operations).toEqual(['write', 'append']);
  });
});

describe('overwrite', () => {
  it('writes at position 0', async () => {
    await fileStore.overwrite(PATH, BYTES, 0);

    expect(fs.write).toHaveBeenCalledWith(ABSOLUTE_PATH, BYTES_BASE64, 0, 'base64');
  });
});

describe('appendRange', () => {
  it('passes the length before the position', async () => {
    await fileStore.appendRange('export/clip.wav', PATH, { position: 44, length: 3 });

    expect(fs.read).toHaveBeenCalledWith(ABSOLUTE_PATH, 3, 44, 'base64');
  });

  it('appends the range without decoding it', async () => {
    fs.read.mockResolvedValue(BYTES_BASE64);

    await fileStore.appendRange('export/clip.wav', PATH, { position: 44, length: 3 });

    expect(fs.appendFile).toHaveBeenCalledWith(
      '/cache/ambitus/export/clip.wav',
      BYTES_BASE64,
      'base64',
    );
  });

  it('appends nothing for an empty range', async () => {
    await fileStore.appendRange('export/clip.wav', PATH, { position: 44, length: 0 });

    expect(fs.appendFile).not.toHaveBeenCalled();
  });

  it('rejects when the source is missing', async () => {
    fs.read.mockRejectedValue(new Error('ENOENT'));

    await expect(
      fileStore.appendRange('export/clip.wav', PATH, { position: 44, length: 3 }),
    ).rejects.toThrow('ENOENT');
  });
});

describe('remove', () => {
  it('unlinks an existing path', async () => {
    fs.exists.mockResolvedValue(true);

    await fileStore.remove('take');

    expect(fs.unlink).toHaveBeenCalledWith('/cache/ambitus/take');
  });

  it('resolves for a missing path, for which unlink rejects', async () => {
    fs.exists.mockResolvedValue(false);
    fs.unlink.mockRejectedValue(new Error('ENOENT'));

    await expect(fileStore.remove('take')).resolves.toBeUndefined();
  });

  it('rejects when an existing path cannot be removed', async () => {
    fs.exists.mockResolvedValue(true);
    fs.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(fileStore.remove('take')).rejects.toThrow('EACCES');
  });
});
