import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { accountText } from '../../i18n/account';
import { commonText } from '../../i18n/common';
import { useAppModel } from '../../model/hooks';
import { hasErrorCode } from '../../sync/apiError';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, normalizeEmail } from '../../sync/signInRules';
import { showFailureToast } from './showFailureToast';
import { StepHeading } from './StepHeading';

const text = accountText.email;

const EMAIL_SCHEMA = object({
  email: string()
    .transform(normalizeEmail)
    .required(text.required)
    .max(MAX_EMAIL_LENGTH, text.invalid)
    .matches(EMAIL_PATTERN, { message: text.invalid, excludeEmptyString: true }),
});

interface EmailStepProps {
  initialEmail: string;
  onSent(email: string): void;
  onCancel(): void;
}

export function EmailStep({ initialEmail, onSent, onCancel }: EmailStepProps) {
  const { account } = useAppModel();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: yupResolver(EMAIL_SCHEMA),
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  async function sendCode({ email }: { email: string }) {
    try {
      await account.requestCode(email);
      onSent(email);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_request')) {
        setError('email', { message: text.invalid });
      } else {
        showFailureToast(accountText.failures.sendCode, error);
      }
    }
  }
  // The return key and the button share one guard.
  const submit = useExclusiveAction(() => handleSubmit(sendCode)());

  return (
    <Card>
      <StepHeading icon="mail" title={text.title} />
      <TextField
        ref={field.ref}
        label={text.label}
        hint={text.hint}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={() => submit.run()}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
      />
      <Button label={submit.isRunning ? text.submitting : text.submit} onPress={submit.run} />
      <Button label={commonText.cancel} variant="text" onPress={onCancel} />
    </Card>
  );
}
