import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { loadConfig, mergeConfig, runServer, type Reporter } from 'metro';
import { closeServer, getServerUrl, LOOPBACK_HOST } from '../../launcher/network';

/** `development` follows edits. `test` serves one production build for its whole lifetime. */
export type BundlerMode = 'development' | 'test';

export interface Bundler {
  bundleUrl: string;
  /** Builds the bundle. If the build fails, it prints the cause and rejects. */
  build(): Promise<void>;
  stop(): Promise<void>;
}

const errorReporter: Reporter = {
  update(event) {
    if (event.type === 'bundling_error' || event.type === 'initialize_failed') {
      console.error(`[preview] ${event.error.message}`);
    }
  },
};

/** Starts Metro for the browser on a free port. */
export async function startBundler(mode: BundlerMode): Promise<Bundler> {
  const isDevelopment = mode === 'development';
  const config = mergeConfig(
    await loadConfig({ config: path.join(__dirname, '../metro.config.js') }),
    { server: { port: 0 }, reporter: errorReporter },
  );
  const { httpServer } = await runServer(config, { host: LOOPBACK_HOST, watch: isDevelopment });
  const query = `platform=web&dev=${isDevelopment}&minify=false`;
  const bundleUrl = `${getServerUrl(httpServer)}/dev/preview/index.bundle?${query}`;
  return {
    bundleUrl,
    async build() {
      // `fetch` gives up after five minutes, which a first build on a busy machine can exceed.
      const [response] = (await once(get(bundleUrl), 'response')) as [IncomingMessage];
      await finished(response.resume());
      if (response.statusCode !== 200) {
        throw new Error(`Metro answered the bundle request with status ${response.statusCode}`);
      }
    },
    stop: () => closeServer(httpServer),
  };
}
