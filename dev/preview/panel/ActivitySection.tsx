import { useCallback } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { MAIL_PATH, type SignInMail } from '../paths';
import { Reading, Section } from './controls';
import { usePolledValue } from './usePolledValue';

function readActivity({ pcmSource, haptics, keepAwake, files, fileExporter }: FakeServices) {
  return {
    isCapturing: pcmSource.isCapturing,
    tapCount: haptics.tapCount,
    isKeptAwake: keepAwake.isEnabled,
    cachedPaths: files.listPaths(),
    savedNames: fileExporter.savedFiles.map(file => file.name),
    sharedNames: fileExporter.sharedFiles.map(file => file.name),
  };
}

/** Resolves to null also when the launcher has stopped. */
function fetchLatestMail(): Promise<SignInMail | null> {
  return fetch(MAIL_PATH).then(
    response => response.json(),
    () => null,
  );
}

function formatList(items: string[] = []): string {
  return items.join('\n') || 'None';
}

export function ActivitySection({ services }: { services: FakeServices | undefined }) {
  const activity = usePolledValue(
    useCallback(() => services && readActivity(services), [services]),
    200,
  );
  const mail = usePolledValue(fetchLatestMail, 1000);
  return (
    <>
      <Section title="What the device did">
        <Reading label="Recording">{activity?.isCapturing ? 'Yes' : 'No'}</Reading>
        <Reading label="Haptic taps">{activity?.tapCount ?? 0}</Reading>
        <Reading label="Screen kept awake">{activity?.isKeptAwake ? 'Yes' : 'No'}</Reading>
        <Reading label="Cached files">{formatList(activity?.cachedPaths)}</Reading>
        <Reading label="Saved files">{formatList(activity?.savedNames)}</Reading>
        <Reading label="Shared files">{formatList(activity?.sharedNames)}</Reading>
      </Section>
      <Section title="Sign-in mail">
        {mail ? (
          <div className="row">
            {mail.email}
            <output className="code" aria-label="Sign-in code">
              {mail.code}
            </output>
          </div>
        ) : (
          <p>Sign in with any address. Its code appears here.</p>
        )}
      </Section>
    </>
  );
}
