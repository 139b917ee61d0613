/** The microphone, as 44.1 kHz mono 16-bit PCM. */
export interface PcmSource {
  /**
   * Starts capture. `onSamples` receives chunks of any length and may keep them.
   * An interruption, such as a call, shows only as the absence of chunks.
   */
  start(onSamples: (samples: Int16Array) => void): Promise<void>;
  /** Stops capture. It always settles, also when capture is not running. */
  stop(): Promise<void>;
}

export interface MicrophonePermission {
  /** Never shows a system dialog. */
  isGranted(): Promise<boolean>;
  /** Shows the system dialog if the system still allows it. Resolves to whether access is granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}
