import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMicrophoneCapture } from './microphoneCapture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startCapture(services = createFakeServices()) {
  const listener = { onSamples: jest.fn(), onFailure: jest.fn() };
  const capture = createMicrophoneCapture(services);
  capture.start(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, ...listener, capture };
}

test('no audio for 3 s at the start is a failure', async () => {
  const { onFailure } = await startCapture();
  await jest.advanceTimersByTimeAsync(2999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith('microphoneUnavailable');
});

test('no audio for 1.5 s after a chunk is an interruption', async () => {
  const { pcmSource, onFailure } = await startCapture();
  await pcmSource.playTone(440, 0.1);
  await jest.advanceTimersByTimeAsync(1500);
  expect(onFailure).toHaveBeenCalledWith('audioStopped');
});

test('exact zeros are silence, not a failure', async () => {
  const { pcmSource, onFailure } = await startCapture();
  for (let second = 0; second < 5; second++) {
    await pcmSource.playSilence(1);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(onFailure).not.toHaveBeenCalled();
});

test('a source that cannot start is a failure', async () => {
  const services = createFakeServices();
  services.pcmSource.isBroken = true;
  const { onFailure } = await startCapture(services);
  expect(onFailure).toHaveBeenCalledWith('microphoneUnavailable');
});

test('the background state is an interruption', async () => {
  const { lifecycle, onFailure } = await startCapture();
  lifecycle.setState('background');
  expect(onFailure).toHaveBeenCalledWith('movedToBackground');
});

test('the inactive state is not an interruption', async () => {
  const { lifecycle, onFailure } = await startCapture();
  lifecycle.setState('inactive');
  expect(onFailure).not.toHaveBeenCalled();
});

test('the screen stays awake only while capture runs', async () => {
  const { capture, keepAwake } = await startCapture();
  expect(keepAwake.isEnabled).toBe(true);
  capture.stop();
  expect(keepAwake.isEnabled).toBe(false);
});

test('a stop during the start leaves the source stopped', async () => {
  const services = createFakeServices();
  const capture = createMicrophoneCapture(services);
  capture.start({ onSamples: jest.fn(), onFailure: jest.fn() });
  capture.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(services.pcmSource.isCapturing).toBe(false);
});
