import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../components/TextField';
import type { SongFormValues } from './songSchema';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: keyof SongFormValues;
}

/** A TextField bound to the song form. An empty field shows its error only after Save. */
export function FormTextField({ name, onChangeText, ...textFieldProps }: FormTextFieldProps) {
  const { field, fieldState } = useController<SongFormValues>({ name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={() => field.value !== '' && field.onBlur()}
    />
  );
}
