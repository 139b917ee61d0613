import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` for one of several, `checkbox` for a chip that a second press clears. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  accessibleLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  accessibleLabel = label,
}: ChipProps) {
  return (
    <Touchable
      label={accessibleLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
}

/** A short status or tag that cannot be pressed. */
export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const isNeutral = tone === 'neutral';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isNeutral ? colors.divider : colors[`${tone}Fill`] },
      ]}
    >
      <AppText
        variant="label"
        color={isNeutral ? 'textSecondary' : tone}
        numberOfLines={1}
        style={isNeutral && styles.neutralText}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 11,
    paddingVertical: spacing.tight,
    borderRadius: radii.capsule,
  },
  neutralText: { fontSize: 12 },
});
