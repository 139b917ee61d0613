import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('triggers a heavy impact, also in silent mode and without a Taptic Engine', () => {
  haptics.tap();

  expect(trigger).toHaveBeenCalledWith('impactHeavy', {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});
