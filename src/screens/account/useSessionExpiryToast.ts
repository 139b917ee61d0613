import { useEffect } from 'react';
import { showErrorToast } from '../../components/Toast';
import { accountText } from '../../i18n/account';
import { useAppModel } from '../../model/hooks';

/** Tells the singer when a 401 signs them out. Call it once, above every screen. */
export function useSessionExpiryToast(): void {
  const { account } = useAppModel();
  useEffect(
    () =>
      account.store.subscribe((state, previousState) => {
        if (state.expiredEmail !== null && previousState.expiredEmail === null) {
          showErrorToast(accountText.expiry);
        }
      }),
    [account],
  );
}
