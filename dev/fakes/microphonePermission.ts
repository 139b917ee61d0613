import type { MicrophonePermission } from '../../src/services';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface FakeMicrophonePermission extends MicrophonePermission {
  status: PermissionStatus;
  /** The user's answer to the system dialog, which appears only while `status` is undetermined. */
  dialogAnswer: 'granted' | 'denied';
  requestCount: number;
  openSettingsCount: number;
}

export function createFakeMicrophonePermission(
  status: PermissionStatus = 'granted',
): FakeMicrophonePermission {
  const permission: FakeMicrophonePermission = {
    status,
    dialogAnswer: 'granted',
    requestCount: 0,
    openSettingsCount: 0,
    isGranted: async () => permission.status === 'granted',
    async request() {
      permission.requestCount += 1;
      if (permission.status === 'undetermined') {
        permission.status = permission.dialogAnswer;
      }
      return permission.status === 'granted';
    },
    async openSettings() {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}
