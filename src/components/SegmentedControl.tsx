import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.small + TRACK_PADDING,
    backgroundColor: colors.tile,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.accentFill },
});
