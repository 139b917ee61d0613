import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { MicrophonePermission } from '../services';

function getPermissionName() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
}

export const microphonePermission: MicrophonePermission = {
  isGranted: async () => (await check(getPermissionName())) === RESULTS.GRANTED,
  request: async () => (await request(getPermissionName())) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
