import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { QueryResultRow } from 'pg';
import { buildAccountServer, startAccountServer } from '../../dev/launcher/accountServer';
import { startMailSink } from '../../dev/launcher/mailSink';
import { findFreePort } from '../../dev/launcher/network';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
} from '../../dev/launcher/postgres';
import { checkRedis, removeRedisKeys } from '../../dev/launcher/redis';

/** The timeout for a hook that calls `startTestServer`, which may have to compile the server. */
export const TEST_SERVER_TIMEOUT_MS = 10 * 60_000;
const MAIL_TIMEOUT_MS = 20_000;

export interface TestServer {
  /** The API's base URL, without a trailing slash. */
  url: string;
  /** Waits for the next unread sign-in mail to `email` and resolves to its code. */
  readCode(email: string): Promise<string>;
  /** Runs SQL on the server's database and resolves to the rows. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Stops the server and removes its database, Redis keys and files. */
  stop(): Promise<void>;
}

function createInbox() {
  const unreadCodes = new Map<string, string[]>();
  const events = new EventEmitter().setMaxListeners(0);

  function getCodes(email: string): string[] {
    const key = email.trim().toLowerCase();
    return unreadCodes.get(key) ?? unreadCodes.set(key, []).get(key)!;
  }

  return {
    addCode(email: string, code: string) {
      getCodes(email).push(code);
      events.emit('mail');
    },
    async readCode(email: string) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      while (getCodes(email).length === 0) {
        await once(events, 'mail', { signal }).catch(() => {
          throw new Error(`No sign-in mail reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
        });
      }
      return getCodes(email).shift()!;
    },
  };
}

let serverBuild: Promise<void> | undefined;

/** Starts the real server on a free port. `env` overrides settings from docs/server.md. */
export async function startTestServer(env?: Record<string, string>): Promise<TestServer> {
  await checkRedis();
  await (serverBuild ??= buildAccountServer());

  const databaseName = `ambitus_test_${randomBytes(8).toString('hex')}`;
  const exportDirectory = path.join(tmpdir(), databaseName);
  await createDatabase(databaseName);
  const inbox = createInbox();
  const mailSink = await startMailSink(({ email, code }) => inbox.addCode(email, code));

  async function releaseResources() {
    await Promise.all([
      mailSink.stop(),
      dropDatabase(databaseName),
      removeRedisKeys(databaseName),
      rm(exportDirectory, { recursive: true, force: true }),
    ]);
  }

  try {
    const server = await startAccountServer({
      port: await findFreePort(),
      databaseName,
      smtpPort: mailSink.port,
      exportDirectory,
      env: { LOG_LEVEL: 'error', ...env },
      onLogLine: line => process.stderr.write(`[server] ${line}\n`),
    });
    return {
      url: server.url,
      readCode: inbox.readCode,
      query: (sql, values) => queryDatabase(getDatabaseUrl(databaseName), sql, values),
      stop: () => server.stop().then(releaseResources),
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
