import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services';

export const haptics: Haptics = {
  // The tap is the cue for the next step and has its own setting, so silent mode must not mute it.
  tap: () =>
    trigger('impactHeavy', { enableVibrateFallback: true, ignoreAndroidSystemSettings: true }),
};
