import { createClient } from '@redis/client';
import { describeError, SetupError } from './SetupError';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

function connectToRedis() {
  // Each failure also rejects the call that it affects.
  return createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } })
    .on('error', () => {})
    .connect();
}

export async function checkRedis(): Promise<void> {
  try {
    const client = await connectToRedis();
    await client.ping().finally(() => client.destroy());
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
  const client = await connectToRedis();
  try {
    for await (const keys of client.scanIterator({ MATCH: `*${namespace}*`, COUNT: 1000 })) {
      if (keys.length > 0) {
        await client.del(keys);
      }
    }
    await client.sRem('asynq:queues', namespace);
  } finally {
    client.destroy();
  }
}
