import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { measureTakeFile, trackClipFile } from './analyzeFile';

const USAGE = 'usage: npm run -s analyze -- [--frames] FILE.wav...';

// The first bad file ends the run, so that line N of the output always belongs to file N.
try {
  const { values, positionals } = parseArgs({
    options: { frames: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const analyzeFile = values.frames ? trackClipFile : measureTakeFile;
  for (const path of positionals) {
    // npm runs scripts in the project root; INIT_CWD is the caller's directory.
    console.log(JSON.stringify(analyzeFile(resolve(process.env.INIT_CWD ?? '', path))));
  }
} catch (error) {
  console.error(`analyze: ${(error as Error).message}`);
  process.exitCode = 1;
}
