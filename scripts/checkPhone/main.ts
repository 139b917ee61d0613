import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking, readLinkedPackages } from './autolinking';
import { buildBundle, checkApiUrl, checkSources, compileBytecode } from './bundle';
import { checkCodegenOutput, runCodegen } from './codegen';
import { checkIosProject } from './iosProject';
import type { Platform } from './types';

const ROOT = path.resolve(__dirname, '../..');

function reportCheck(title: string, problems: string[] = []): void {
  console.log(`  ${problems.length === 0 ? 'ok    ' : 'FAILED'} ${title}`);
  for (const problem of problems) {
    console.log(`         ${problem}`);
    process.exitCode = 1;
  }
}

/** A tool that fails throws, which ends the run. Other problems are all reported. */
function checkPlatform(platform: Platform, outputDirectory: string): void {
  console.log(platform);
  const linkedPackages = readLinkedPackages(ROOT, platform);
  if (platform === 'ios') {
    reportCheck('usage strings, permission handlers and fonts', checkIosProject(ROOT));
  } else {
    reportCheck('permissions and backup', checkAndroidProject(ROOT, linkedPackages));
  }

  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runCodegen(ROOT, platform, codegenDirectory);
  reportCheck('codegen', checkCodegenOutput(codegenDirectory, linkedPackages));

  const bundle = buildBundle(ROOT, platform, outputDirectory);
  reportCheck(`release bundle (${bundle.sources.length} files)`, checkSources(bundle));
  reportCheck('API address', checkApiUrl(bundle));
  reportCheck(
    `autolinking (${linkedPackages.size} packages)`,
    checkAutolinking(ROOT, platform, bundle.sources, linkedPackages),
  );

  compileBytecode(bundle);
  reportCheck('Hermes bytecode');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ambitus-check-phone-'));
try {
  checkPlatform('ios', temporaryDirectory);
  checkPlatform('android', temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
