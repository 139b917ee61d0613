import { useNavigation } from '@react-navigation/native';
import { useAppModel } from '../model/hooks';

/** Returns the action of every Start button: Get ready, by way of the permission if needed. */
export function useStartIntake(): () => Promise<void> {
  const navigation = useNavigation();
  const { microphonePermission } = useAppModel().services;
  return async () => {
    navigation.navigate((await microphonePermission.isGranted()) ? 'Ready' : 'Permission');
  };
}
