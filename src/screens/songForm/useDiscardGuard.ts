import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useGoBack } from '../../navigation/useGoBack';

/** While `hasChanges`, holds every way of leaving the screen until the singer confirms. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setHeldAction(data.action);
    }
  });

  return {
    /** For the ConfirmDialog that asks. */
    dialogProps: {
      isVisible: heldAction !== null,
      onClose: () => setHeldAction(null),
      onConfirm: () => heldAction && navigation.dispatch(heldAction),
    },
    leaveWithoutAsking() {
      isLeaving.current = true;
      goBack();
    },
  };
}
