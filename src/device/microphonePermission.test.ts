import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { microphonePermission } from './microphonePermission';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { MICROPHONE: 'ios.permission.MICROPHONE' },
    ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
  },
  RESULTS: { GRANTED: 'granted' },
  check: jest.fn(),
  openSettings: jest.fn(),
  request: jest.fn(),
}));

const STATUS_CASES = [
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const;

beforeEach(() => jest.resetAllMocks());

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('on %s requests %s', async (platform, expectedName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await microphonePermission.request();

  expect(request).toHaveBeenCalledWith(expectedName);
});

it.each(STATUS_CASES)('isGranted maps %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await microphonePermission.isGranted()).toBe(expected);
});

it.each(STATUS_CASES)('request maps %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValue(status);

  expect(await microphonePermission.request()).toBe(expected);
});

it('shows no dialog for isGranted', async () => {
  await microphonePermission.isGranted();

  expect(request).not.toHaveBeenCalled();
});

it("opens the app's page in Settings", async () => {
  await microphonePermission.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

it('rejects when Settings cannot open', async () => {
  jest.mocked(openSettings).mockRejectedValue(new Error('cannot_open_settings'));

  await expect(microphonePermission.openSettings()).rejects.toThrow('cannot_open_settings');
});
