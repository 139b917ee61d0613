import { SAMPLE_RATE_HZ } from '../../../src/analysis/steps';

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export async function isBrowserMicrophoneGranted(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'granted';
}

/** Shows the browser's permission dialog and resolves to whether access is granted. */
export function requestBrowserMicrophone(): Promise<boolean> {
  return openStream()
    .then(closeStream)
    .then(
      () => true,
      () => false,
    );
}

/** Starts capture and resolves to the function that stops it. */
export async function startBrowserMicrophone(
  onSamples: (samples: Int16Array) => void,
): Promise<() => void> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  try {
    await context.audioWorklet.addModule('/pcmCapture.js');
    const stream = await openStream();
    const node = new AudioWorkletNode(context, 'pcm-capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    node.port.onmessage = event => onSamples(event.data);
    context.createMediaStreamSource(stream).connect(node);
    return () => {
      node.port.onmessage = null;
      closeStream(stream);
      context.close();
    };
  } catch (error) {
    context.close();
    throw error;
  }
}
