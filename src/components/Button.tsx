import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useExclusiveAction } from './useExclusiveAction';

/** A screen has one `primary` button. `destructive` confirms a deletion in a dialog. */
type ButtonVariant = 'primary' | 'destructive' | 'outline' | 'text' | 'dangerText';

const FOREGROUNDS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  destructive: 'onAccent',
  outline: 'accent',
  text: 'accent',
  dangerText: 'danger',
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` as the accessible name when the visible text alone is ambiguous. */
  accessibleLabel?: string;
  isDisabled?: boolean;
  /** For a text button inside the header. */
  isCompact?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleLabel = label,
  isDisabled = false,
  isCompact = false,
  style,
}: ButtonProps) {
  const { run, isRunning } = useExclusiveAction(onPress);
  const isFilled = variant === 'primary' || variant === 'destructive';
  const foreground = FOREGROUNDS[variant];
  return (
    <Touchable
      label={accessibleLabel}
      onPress={() => run()}
      disabled={isDisabled}
      aria-busy={isRunning}
      style={[
        styles.button,
        isFilled && styles.filled,
        variant === 'destructive' && styles.destructive,
        variant === 'outline' && styles.outline,
        isCompact && styles.compact,
        style,
      ]}
    >
      {isRunning && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isRunning && icon && <Icon name={icon} size={isFilled ? 20 : 18} color={foreground} />}
      <AppText
        variant={isFilled ? 'title' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.icon}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** Buttons sit in fixed footers, which must leave room for the content. */
const MAX_FONT_SCALE = 1.6;

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.chip,
  },
  filled: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.chip,
    borderRadius: radii.button,
    backgroundColor: colors.accent,
  },
  destructive: { backgroundColor: colors.danger },
  outline: {
    paddingHorizontal: spacing.card,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
  compact: { paddingHorizontal: spacing.gap },
  label: { flexShrink: 1 },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
