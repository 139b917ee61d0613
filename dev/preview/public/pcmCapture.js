/* global AudioWorkletProcessor, registerProcessor */

const CHUNK_SAMPLE_COUNT = 2048;

/** Posts its mono input as chunks of 16-bit samples. */
class PcmCaptureProcessor extends AudioWorkletProcessor {
  chunk = new Int16Array(CHUNK_SAMPLE_COUNT);
  length = 0;

  process(inputs) {
    for (const sample of inputs[0][0] ?? []) {
      this.chunk[this.length++] = Math.round(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.length === CHUNK_SAMPLE_COUNT) {
        this.port.postMessage(this.chunk);
        this.length = 0;
      }
    }
    return true;
  }
}

registerProcessor('pcm-capture', PcmCaptureProcessor);
