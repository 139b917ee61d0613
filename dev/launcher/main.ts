import path from 'node:path';
import concurrently from 'concurrently';
import type { SignInMail } from '../preview/paths';
import { startBundler } from '../preview/server/bundler';
import { startPreviewServer } from '../preview/server/previewServer';
import { buildAccountServer, SERVER_BUILD_DIRECTORY, startAccountServer } from './accountServer';
import { startMailSink } from './mailSink';
import { isPortFree, LOOPBACK_HOST } from './network';
import { createDatabase } from './postgres';
import { checkRedis } from './redis';
import { describeError } from './SetupError';

/** Debug builds of the phone app expect Metro and the server on these ports. */
const METRO_PORT = 8081;
const SERVER_PORT = 8080;
const PREVIEW_PORT = 8090;
const DATABASE_NAME = 'ambitus_dev';

const shutdown = new AbortController();
const stopCallbacks: (() => Promise<unknown>)[] = [];
let latestMail: SignInMail | null = null;

function log(part: string, message: string): void {
  if (!shutdown.signal.aborted) {
    console.log(`[${part}] ${message}`);
  }
}

function describeUsedPort(port: number): string {
  return `Port ${port} is in use. Stop the program that holds it (lsof -i :${port}).`;
}

async function runPhoneBundler(): Promise<void> {
  if (!(await isPortFree(METRO_PORT))) {
    log('metro', `Not started, so a phone cannot load the app. ${describeUsedPort(METRO_PORT)}`);
    return;
  }
  const command = `react-native start --host ${LOOPBACK_HOST} --port ${METRO_PORT} --no-interactive`;
  // concurrently prefixes the output and passes signals on. Metro reports its own failures.
  const exited = concurrently([{ name: 'metro', command }]).result.catch(() => {});
  stopCallbacks.push(() => exited);
  log('metro', `For the phone: http://${LOOPBACK_HOST}:${METRO_PORT}`);
}

async function runPreview(apiUrl: string | undefined): Promise<void> {
  const isDefaultPortFree = await isPortFree(PREVIEW_PORT);
  if (!isDefaultPortFree) {
    log('preview', `Port ${PREVIEW_PORT} is in use, so the preview takes another.`);
  }
  const bundler = await startBundler('development');
  const preview = await startPreviewServer({
    port: isDefaultPortFree ? PREVIEW_PORT : 0,
    bundleUrl: bundler.bundleUrl,
    apiUrl,
    getLatestMail: () => latestMail,
  });
  stopCallbacks.push(preview.stop, bundler.stop);
  log('preview', `Building ${preview.url}. The first build takes about a minute.`);
  await bundler.build().then(
    () => log('preview', `Ready. Open ${preview.url} in a browser.`),
    () => log('preview', `The build failed. Fix the error above, then reload ${preview.url}.`),
  );
}

function reportServerFailure(causes: string[]): void {
  log('server', 'Not running. The app works without it, except for sign-in and sync.');
  causes.forEach(cause => log('server', cause));
}

async function runServer(): Promise<void> {
  const preparations = [createDatabase(DATABASE_NAME), checkRedis()];
  const failures = (await Promise.allSettled(preparations)).flatMap(result =>
    result.status === 'rejected' ? [describeError(result.reason)] : [],
  );
  if (failures.length > 0) {
    reportServerFailure(failures);
    return;
  }

  log('server', 'Compiling. The first build takes a few minutes; the app works meanwhile.');
  await buildAccountServer(shutdown.signal);
  const mailSink = await startMailSink(mail => {
    latestMail = mail;
    log('mail', `The sign-in code for ${mail.email} is ${mail.code}`);
  });
  stopCallbacks.push(mailSink.stop);
  log('mail', `Sign-in codes appear here: smtp://${LOOPBACK_HOST}:${mailSink.port}`);

  const server = await startAccountServer({
    port: SERVER_PORT,
    databaseName: DATABASE_NAME,
    smtpPort: mailSink.port,
    exportDirectory: path.join(SERVER_BUILD_DIRECTORY, 'exports'),
    signal: shutdown.signal,
    onLogLine: line => log('server', line),
  });
  stopCallbacks.push(server.stop);
  log('server', `Ready at ${server.url}, on the database ${DATABASE_NAME}.`);
  await server.exited;
  reportServerFailure(['Its process ended. Run npm run dev again to restart it.']);
}

async function stopAll(): Promise<void> {
  // npm and tsx each relay a terminal's signal, so one Ctrl-C can arrive several times.
  if (!shutdown.signal.aborted) {
    shutdown.abort();
    await Promise.allSettled(stopCallbacks.map(stop => stop()));
    process.exit();
  }
}

async function runAll(): Promise<void> {
  const isServerPortFree = await isPortFree(SERVER_PORT);
  if (isServerPortFree) {
    runServer().catch(error => reportServerFailure([describeError(error)]));
  } else {
    reportServerFailure([describeUsedPort(SERVER_PORT)]);
  }
  await runPhoneBundler();
  await runPreview(isServerPortFree ? `http://${LOOPBACK_HOST}:${SERVER_PORT}` : undefined);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopAll);
}

// An unhandled rejection arrives here too. The child processes must not outlive a crash.
process.on('uncaughtException', error => {
  console.error(error);
  process.exitCode = 1;
  // The signal also reaches concurrently, which stops Metro.
  process.kill(process.pid, 'SIGTERM');
});

runAll();
