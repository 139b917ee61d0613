import path from 'node:path';
import { loadConfig, mergeConfig, runServer, Terminal, TerminalReporter, type Reporter } from 'metro';
import { closeServer, getServerUrl, LOOPBACK_HOST } from '../../launcher/network';

/** `development` follows edits. `test` serves one production build for its whole lifetime. */
export type BundlerMode = 'development' | 'test';

export interface Bundler {
  bundleUrl: string;
  /** Builds the bundle. Rejects with Metro's message if the build fails. */
  build(): Promise<void>;
  stop(): Promise<void>;
}

function createErrorReporter(): Reporter {
  const terminalReporter = new TerminalReporter(new Terminal(process.stderr));
  return {
    update(event) {
      if (event.type === 'bundling_error' || event.type === 'initialize_failed') {
        terminalReporter.update(event);
      }
    },
  };
}

/** Starts Metro for the browser on a free port. */
export async function startBundler(mode: BundlerMode): Promise<Bundler> {
  const isDevelopment = mode === 'development';
  const config = mergeConfig(
    await loadConfig({ config: path.join(__dirname, '../metro.config.js') }),
    { server: { port: 0 }, reporter: createErrorReporter() },
  );
  const { httpServer } = await runServer(config, { host: LOOPBACK_HOST, watch: isDevelopment });
  const query = `platform=web&dev=${isDevelopment}&minify=false`;
  const bundleUrl = `${getServerUrl(httpServer)}/dev/preview/index.bundle?${query}`;
  return {
    bundleUrl,
    async build() {
      const response = await fetch(bundleUrl);
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`Metro could not build the preview: ${JSON.parse(body).message}`);
      }
    },
    stop: () => closeServer(httpServer),
  };
}
