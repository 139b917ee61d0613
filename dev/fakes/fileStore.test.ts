import { createFakeFileStore } from './fileStore';

async function createStoreWithFile(path: string) {
  const files = createFakeFileStore();
  await files.write(path, Uint8Array.of(1, 2));
  await files.append(path, Uint8Array.of(3, 4));
  return files;
}

test('overwrite keeps the bytes around the replaced ones', async () => {
  const files = await createStoreWithFile('a');

  await files.overwrite('a', Uint8Array.of(8, 9), 1);

  expect([...files.readFile('a')]).toEqual([1, 8, 9, 4]);
});

test('appendRange copies only the range', async () => {
  const files = await createStoreWithFile('a');
  await files.write('b', Uint8Array.of(0));

  await files.appendRange('b', 'a', { position: 1, length: 2 });

  expect([...files.readFile('b')]).toEqual([0, 2, 3]);
});

test('removing a directory keeps a sibling whose name has the same prefix', async () => {
  const files = await createStoreWithFile('take/a');
  await files.write('takes/a', Uint8Array.of(0));

  await files.remove('take');

  expect(files.listPaths()).toEqual(['takes/a']);
});

test('failOnce rejects only the next call', async () => {
  const files = await createStoreWithFile('a');
  files.failOnce('remove');

  await expect(files.remove('a')).rejects.toThrow('files.remove failed on demand');
  await expect(files.remove('a')).resolves.toBeUndefined();
});

test('suspend defers a call until clearFaults', async () => {
  const files = await createStoreWithFile('a');
  files.suspend('remove');

  const removal = files.remove('a');
  await files.write('b', Uint8Array.of(0));
  expect(files.listPaths()).toEqual(['a', 'b']);

  files.clearFaults();
  await removal;
  expect(files.listPaths()).toEqual(['b']);
});
