import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from './network';
import { getDatabaseUrl } from './postgres';
import { REDIS_URL } from './redis';
import { describeError, SetupError } from './SetupError';

const SOURCE_DIRECTORY = path.join(__dirname, '../../server');
export const SERVER_BUILD_DIRECTORY = path.join(__dirname, '../../build/server');
const BINARY_PATH = path.join(SERVER_BUILD_DIRECTORY, 'ambitus-server');
const READY_POLL_INTERVAL_MS = 50;

export interface AccountServerOptions {
  port: number;
  /** An existing database. The server migrates it. */
  databaseName: string;
  smtpPort: number;
  exportDirectory: string;
  /** Further settings from docs/server.md. */
  env?: Record<string, string>;
  /** Stops the server when it aborts, also during start-up. */
  signal?: AbortSignal;
  onLogLine(line: string): void;
}

export interface AccountServer {
  url: string;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Go leaves an up-to-date binary alone, so a repeated call is quick. */
export async function buildAccountServer(signal?: AbortSignal): Promise<void> {
  try {
    await promisify(execFile)(
      'go',
      ['build', '-buildvcs=false', '-o', BINARY_PATH, './cmd/ambitus-server'],
      {
        cwd: SOURCE_DIRECTORY,
        signal,
      },
    );
  } catch (error) {
    throw new SetupError(
      (error as NodeJS.ErrnoException).code === 'ENOENT'
        ? 'Go is not on PATH. Install the version that server/go.mod names.'
        : `The server does not compile. ${describeError(error)}`,
    );
  }
}

function isReady(url: string): Promise<boolean> {
  return fetch(`${url}/readyz`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs the binary of `buildAccountServer` and resolves once it answers requests. */
export async function startAccountServer(options: AccountServerOptions): Promise<AccountServer> {
  const address = `${LOOPBACK_HOST}:${options.port}`;
  const child = spawn(BINARY_PATH, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      LISTEN_ADDRESS: address,
      DATABASE_URL: getDatabaseUrl(options.databaseName),
      REDIS_URL,
      SIGNING_SECRET: 'development-secret-for-loopback-only',
      EXPORT_DIRECTORY: options.exportDirectory,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(options.smtpPort),
      SMTP_TLS: 'none',
      MAIL_FROM: 'Ambitus <no-reply@example.com>',
      // Every local client shares one address.
      RATE_LIMIT_REQUEST_PER_IP: '100000',
      RATE_LIMIT_VERIFY_PER_IP: '100000',
      LOG_LEVEL: 'warn',
      ...options.env,
    },
  });
  options.signal?.addEventListener('abort', () => child.kill());
  let lastLogLine = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      lastLogLine = line;
      options.onLogLine(line);
    });
  }
  let hasExited = false;
  const exited = once(child, 'close').finally(() => (hasExited = true));

  const url = `http://${address}`;
  while (!(await isReady(url))) {
    await Promise.race([exited, delay(READY_POLL_INTERVAL_MS)]);
    if (hasExited) {
      throw new SetupError(`The server exited with code ${child.exitCode}: ${lastLogLine}`);
    }
  }
  return {
    url,
    exited,
    async stop() {
      if (!child.killed) {
        child.kill();
      }
      await exited;
    },
  };
}
