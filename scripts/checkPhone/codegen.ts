import fs from 'node:fs';
import path from 'node:path';
import { runCommand } from './runCommand';
import type { LinkedPackages, Platform } from './types';

/** Throws if codegen rejects a library's specification. */
export function runCodegen(root: string, platform: Platform, outputDirectory: string): void {
  const script = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
  runCommand(process.execPath, [script, '-p', root, '-t', platform, '-o', outputDirectory], {
    cwd: root,
  });
}

/** Reports each linked package that declares a specification for which no code was generated. */
export function checkCodegenOutput(
  outputDirectory: string,
  linkedPackages: LinkedPackages,
): string[] {
  const generatedNames = new Set(
    fs
      .readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .map(entry => path.basename(entry)),
  );
  return [...linkedPackages].flatMap(([name, packageRoot]) => {
    const { codegenConfig }: { codegenConfig?: { name: string } } = JSON.parse(
      fs.readFileSync(path.join(packageRoot, 'package.json'), 'utf8'),
    );
    return codegenConfig && !generatedNames.has(`${codegenConfig.name}.h`)
      ? [`Codegen wrote no ${codegenConfig.name}.h for ${name}.`]
      : [];
  });
}
