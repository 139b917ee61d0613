import {
  appendFile,
  exists,
  mkdir,
  read,
  unlink,
  write,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import type { FileStore } from '../services';
import { encodeBase64 } from './base64';
import { getAbsolutePath } from './cachePaths';

/** The default, 'utf8', would convert the data through a JavaScript Buffer. */
const ENCODING = 'base64';

/** Several operations are two native calls, which must not interleave with another operation. */
const mutex = new Mutex();

export const fileStore: FileStore = {
  write(path, bytes) {
    const absolutePath = getAbsolutePath(path);
    const data = encodeBase64(bytes);
    return mutex.runExclusive(async () => {
      await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
      await writeFile(absolutePath, data, ENCODING);
    });
  },

  append(path, bytes) {
    const data = encodeBase64(bytes);
    return mutex.runExclusive(() => appendFile(getAbsolutePath(path), data, ENCODING));
  },

  overwrite(path, bytes, position) {
    const data = encodeBase64(bytes);
    return mutex.runExclusive(() => write(getAbsolutePath(path), data, position, ENCODING));
  },

  appendRange: (path, sourcePath, { position, length }) =>
    mutex.runExclusive(async () => {
      // On iOS a length of 0 reads to the end of the file.
      if (length > 0) {
        const data = await read(getAbsolutePath(sourcePath), length, position, ENCODING);
        await appendFile(getAbsolutePath(path), data, ENCODING);
      }
    }),

  remove: path =>
    mutex.runExclusive(async () => {
      const absolutePath = getAbsolutePath(path);
      if (await exists(absolutePath)) {
        await unlink(absolutePath);
      }
    }),
};
