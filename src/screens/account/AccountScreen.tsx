import { Screen } from '../../components/Screen';
import { accountText } from '../../i18n/account';
import { AccountActions } from './AccountActions';
import { RejectedRowsNotice } from './RejectedRowsNotice';
import { SignInFlow } from './SignInFlow';
import { SyncCard } from './SyncCard';
import { SyncScopeCard } from './SyncScopeCard';
import { useAccountState } from './useAccountState';

export function AccountScreen() {
  const email = useAccountState(state => state.email);
  return (
    // The key returns the scroll position to the top when the session changes.
    <Screen key={email} title={accountText.title} leading="menu">
      {email === null ? (
        <SignInFlow />
      ) : (
        <>
          <SyncCard email={email} />
          <RejectedRowsNotice />
          <SyncScopeCard />
          <AccountActions />
        </>
      )}
    </Screen>
  );
}
