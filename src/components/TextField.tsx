import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing, textStyles } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field, in place of `hint`. */
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={maxFontScales.body}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
      />
      {error ? (
        <AppText variant="detail" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {!error && hint ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    // No lineHeight: on iOS it moves the text of a single-line input off centre.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.chip,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
