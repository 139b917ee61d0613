import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws with all output if the command fails. */
export function runCommand(
  command: string,
  args: string[],
  options: SpawnSyncOptions = {},
): string {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    ...options,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(`${commandLine} exited with ${status ?? signal}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNative(args: string[], options: SpawnSyncOptions): string {
  return runCommand(process.execPath, [require.resolve('react-native/cli.js'), ...args], options);
}
