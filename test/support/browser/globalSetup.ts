import { startBundler } from '../../../dev/preview/server/bundler';

/** Builds the preview once for the whole run, and returns the teardown. */
export default async function setUpBundler(): Promise<() => Promise<void>> {
  const bundler = await startBundler('test');
  try {
    await bundler.build();
  } catch (error) {
    await bundler.stop();
    throw error;
  }
  process.env.AMBITUS_BUNDLE_URL = bundler.bundleUrl;
  return bundler.stop;
}
