import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { accountText } from '../../i18n/account';
import { useAppModel } from '../../model/hooks';
import { ApiError, type ApiErrorCode } from '../../sync/apiError';
import { CODE_LENGTH, normalizeCode } from '../../sync/signInRules';
import { maxFontScales, spacing, textStyles } from '../../theme';
import { showFailureToast } from './showFailureToast';
import { StepHeading } from './StepHeading';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 30;

const text = accountText.code;
const REFUSAL_MESSAGES: Partial<Record<ApiErrorCode, string>> = text.refusals;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { account } = useAppModel();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const resendDelay = useCountdown(RESEND_DELAY_S);

  async function signIn(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(text.incomplete);
      return;
    }
    try {
      await account.verifyCode(email, enteredCode);
      showSuccessToast(accountText.signedIn);
    } catch (error) {
      const refusalMessage = error instanceof ApiError && REFUSAL_MESSAGES[error.code];
      if (refusalMessage) {
        setCode('');
        setErrorMessage(refusalMessage);
        showErrorToast({ title: accountText.failures.signIn, message: text.refused });
      } else {
        showFailureToast(accountText.failures.signIn, error);
      }
    }
  }
  // The last digit, the return key and the button share one guard.
  const submit = useExclusiveAction(signIn);

  function changeCode(enteredText: string) {
    const enteredCode = normalizeCode(enteredText);
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) {
      submit.run(enteredCode);
    }
  }

  async function resendCode() {
    try {
      await account.requestCode(email);
      changeCode('');
      resendDelay.restart();
      showSuccessToast(text.resent);
    } catch (error) {
      showFailureToast(accountText.failures.sendCode, error);
    }
  }

  return (
    <Card>
      <StepHeading icon="mail-check" title={text.title}>
        <AppText variant="detail" color="textSecondary">
          {text.sentTo(email)}
        </AppText>
      </StepHeading>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextField
        label={text.label}
        placeholder={text.placeholder}
        hint={text.hint}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submit.run(code)}
        submitBehavior="submit"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={maxFontScales.headline}
        style={styles.code}
      />
      <Button
        label={submit.isRunning ? text.submitting : text.submit}
        onPress={() => submit.run(code)}
      />
      <Row isWrapping style={styles.links}>
        {resendDelay.isFinished ? (
          <Button label={text.resend} variant="text" onPress={resendCode} />
        ) : (
          <AppText variant="detail" color="textSecondary" isTabular>
            {text.resendIn(resendDelay.remainingS)}
          </AppText>
        )}
        <Button label={text.changeEmail} variant="text" onPress={onChangeEmail} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: textStyles.headline.fontFamily,
    fontSize: textStyles.headline.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.chip,
    textAlign: 'center',
  },
  links: { justifyContent: 'space-evenly', columnGap: spacing.gap, rowGap: 0 },
});
