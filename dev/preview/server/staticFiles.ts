import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface StaticFile {
  contentType: string;
  content: Buffer | string;
}

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

/** Their files are served by name from the root path. */
const FONT_DIRECTORIES = ['assets/fonts', 'node_modules/@react-native-vector-icons/lucide/fonts'];
const OTHER_DIRECTORIES = ['dev/preview/public', 'node_modules/canvaskit-wasm/bin/full'];

function listFiles(directories: string[]): string[] {
  return directories
    .map(directory => path.join(PROJECT_DIRECTORY, directory))
    .flatMap(directory => readdirSync(directory).map(name => path.join(directory, name)));
}

/** A font's family is its PostScript name, as on a phone. The weight range prevents faux bold. */
function createFontStyleSheet(): string {
  return listFiles(FONT_DIRECTORIES)
    .map(file => path.parse(file))
    .map(
      ({ name, base }) =>
        `@font-face { font-family: '${name}'; font-weight: 100 900; src: url('/${base}'); }`,
    )
    .join('\n');
}

export function readStaticFile(urlPath: string): StaticFile | null {
  const name = urlPath.slice(1) || 'index.html';
  const contentType = CONTENT_TYPES[path.extname(name)];
  if (name === 'fonts.css') {
    return { contentType, content: createFontStyleSheet() };
  }
  const file = listFiles([...FONT_DIRECTORIES, ...OTHER_DIRECTORIES]).find(
    candidate => path.basename(candidate) === name,
  );
  return file && contentType ? { contentType, content: readFileSync(file) } : null;
}
