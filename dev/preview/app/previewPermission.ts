import {
  createFakeMicrophonePermission,
  type FakeMicrophonePermission,
} from '../../fakes/microphonePermission';
import { isBrowserMicrophoneGranted, requestBrowserMicrophone } from './browserMicrophone';

/** The fake permission, which also needs the browser's consent while the real microphone is used. */
export function createPreviewPermission(usesMicrophone: () => boolean): FakeMicrophonePermission {
  const permission = createFakeMicrophonePermission();
  const { isGranted, request } = permission;
  permission.isGranted = async () =>
    (await isGranted()) && (!usesMicrophone() || isBrowserMicrophoneGranted());
  permission.request = async () =>
    (await request()) && (!usesMicrophone() || requestBrowserMicrophone());
  return permission;
}
