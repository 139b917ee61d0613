import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import licenseFiles from '../../../assets/licenses/texts.json';

const DIRECTORY = path.join(__dirname, '../../../assets/licenses');

// Metro cannot import a text file, so the app reads the licences from texts.json.
test('texts.json holds the text of every licence file', () => {
  const entries = readdirSync(DIRECTORY)
    .filter(name => name.endsWith('.txt'))
    .map(name => [path.basename(name, '.txt'), readFileSync(path.join(DIRECTORY, name), 'utf8')]);

  expect(licenseFiles).toEqual(Object.fromEntries(entries));
});
