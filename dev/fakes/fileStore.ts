import type { FileStore } from '../../src/services';
import { createFaults, type FaultControls } from './faults';

export interface FakeFileStore extends FileStore, FaultControls<keyof FileStore> {
  /** The path of every file, sorted. */
  listPaths(): string[];
  /** Throws if no file has `path`. */
  readFile(path: string): Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let position = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, position);
    position += chunk.length;
  }
  return bytes;
}

export function createFakeFileStore(): FakeFileStore {
  // A file is a list of chunks, so that an append copies only the new bytes.
  const chunksByPath = new Map<string, Uint8Array[]>();
  const { controls, applyFault } = createFaults<keyof FileStore>('files');

  function getChunks(path: string): Uint8Array[] {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return chunks;
  }

  const readFile = (path: string) => concatenateChunks(getChunks(path));

  return {
    ...controls,
    readFile,
    listPaths: () => [...chunksByPath.keys()].sort(),
    async write(path, bytes) {
      await applyFault('write');
      chunksByPath.set(path, [bytes.slice()]);
    },
    async append(path, bytes) {
      await applyFault('append');
      getChunks(path).push(bytes.slice());
    },
    async overwrite(path, bytes, position) {
      await applyFault('overwrite');
      const content = readFile(path);
      const tail = content.subarray(position + bytes.length);
      chunksByPath.set(path, [content.subarray(0, position), bytes.slice(), tail]);
    },
    async appendRange(path, sourcePath, { position, length }) {
      await applyFault('appendRange');
      const source = readFile(sourcePath);
      if (position + length > source.length) {
        throw new RangeError(
          `position ${position} + length ${length} exceeds the ${source.length} bytes of "${sourcePath}"`,
        );
      }
      getChunks(path).push(source.slice(position, position + length));
    },
    async remove(path) {
      await applyFault('remove');
      for (const filePath of chunksByPath.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          chunksByPath.delete(filePath);
        }
      }
    },
  };
}
