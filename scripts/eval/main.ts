import { resolve } from 'node:path';
import { printTable } from '../bench/table';
import { readCorpus } from './corpus';
import { evaluateCorpus } from './evaluateCorpus';

const USAGE = 'usage: npm run eval -- DIRECTORY (docs/measurement.md describes its format)';

try {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const checks = evaluateCorpus(readCorpus(resolve(process.env.INIT_CWD ?? '', directory)));
  printTable(
    ['Check', 'Measured', 'Required', 'Result'],
    checks.map(check => [check.name, check.measured, check.required, check.isMet ? 'ok' : 'FAIL']),
  );
  const failureCount = checks.filter(check => !check.isMet).length;
  console.log(`${checks.length - failureCount} of ${checks.length} checks met`);
  process.exitCode = failureCount > 0 ? 1 : 0;
} catch (error) {
  console.error(`eval: ${(error as Error).message}`);
  process.exitCode = 1;
}
