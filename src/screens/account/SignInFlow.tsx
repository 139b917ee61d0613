import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { accountText } from '../../i18n/account';
import { useAppModel } from '../../model/hooks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SyncScopeCard } from './SyncScopeCard';
import { useAccountState } from './useAccountState';

function ExpiryNotice({ email }: { email: string }) {
  const { account } = useAppModel();
  const { title, notice, dismiss } = accountText.expiry;
  return (
    <Notice icon="log-out" tone="warning" title={title} message={notice(email)}>
      <Button
        label={dismiss}
        variant="outline"
        onPress={() => reportFailedWrite(account.dismissExpiry())}
      />
    </Notice>
  );
}

export function SignInFlow() {
  const expiredEmail = useAccountState(state => state.expiredEmail);
  const [step, setStep] = useState<'intro' | 'email' | 'code'>('intro');
  const [email, setEmail] = useState(expiredEmail ?? '');

  function showCodeStep(sentEmail: string) {
    setEmail(sentEmail);
    // The singer may have cancelled while the request was in flight.
    setStep(currentStep => (currentStep === 'email' ? 'code' : currentStep));
  }

  if (step === 'email') {
    return (
      <EmailStep initialEmail={email} onSent={showCodeStep} onCancel={() => setStep('intro')} />
    );
  }
  if (step === 'code') {
    return <CodeStep email={email} onChangeEmail={() => setStep('email')} />;
  }
  const { intro } = accountText;
  return (
    <>
      {expiredEmail !== null && <ExpiryNotice email={expiredEmail} />}
      <EmptyState motif="keyboard" title={intro.title} message={intro.message}>
        <Button label={intro.signIn} icon="mail" onPress={() => setStep('email')} />
        <AppText variant="detail" color="textSecondary" align="center">
          {intro.hint}
        </AppText>
      </EmptyState>
      <SyncScopeCard />
    </>
  );
}
