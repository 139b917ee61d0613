import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describeError, SetupError } from './SetupError';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

async function runCommand(...args: string[]): Promise<string[]> {
  const { stdout } = await promisify(execFile)('redis-cli', ['-e', '-u', REDIS_URL, ...args]);
  return stdout.split('\n').filter(Boolean);
}

export async function checkRedis(): Promise<void> {
  try {
    await runCommand('PING');
  } catch (error) {
    throw new SetupError(
      `Redis at ${new URL(REDIS_URL).host} is not usable (${describeError(error)}). ` +
        'Start it, or set REDIS_URL.',
    );
  }
}

/** Removes the keys and the job queue of the server that used `databaseName`. */
export async function removeRedisKeys(databaseName: string): Promise<void> {
  const namespace = `ambitus:${databaseName}`;
  const keys = await runCommand('--scan', '--pattern', `*${namespace}*`);
  if (keys.length > 0) {
    await runCommand('DEL', ...keys);
  }
  await runCommand('SREM', 'asynq:queues', namespace);
}
