import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, useLayout, type ColorName } from '../../theme';
import { Toggle } from './Toggle';

/** At 100% text. The stepper and the segmented control share it, so that their edges line up. */
const CONTROL_WIDTH = 160;
/** At 100% text, the width of the longest title beside a control. */
const LABEL_WIDTH = 122;

/** A card of rows that are split by hairlines. */
export function SettingsCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.heading}>
        {title}
      </AppText>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowLabelProps {
  title: string;
  detail?: string;
  color?: ColorName;
}

function RowLabel({ title, detail, color }: RowLabelProps) {
  return (
    <View style={styles.label}>
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

/** A row for content of any height. */
export function PlainRow({ children }: { children: ReactNode }) {
  return <View style={styles.plainRow}>{children}</View>;
}

export function ValueRow({ title, value }: { title: string; value: string }) {
  return (
    <View accessible style={[styles.row, styles.valueRow]}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText color="textSecondary">{value}</AppText>
    </View>
  );
}

/** The control sits beside the label, or under it when the two do not fit on one line. */
export function ControlRow({ children, ...label }: RowLabelProps & { children: ReactNode }) {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const rowWidth = (LABEL_WIDTH + CONTROL_WIDTH) * scale + spacing.gap;
  const isStacked = rowWidth > useLayout().cardContentWidth;
  return (
    <View style={isStacked ? styles.plainRow : styles.row}>
      <RowLabel {...label} />
      <View style={!isStacked && { width: CONTROL_WIDTH * scale }}>{children}</View>
    </View>
  );
}

interface ActionRowProps extends RowLabelProps {
  icon: IconName;
  accessibleLabel?: string;
  onPress(): void;
}

export function ActionRow({ icon, accessibleLabel, onPress, ...label }: ActionRowProps) {
  return (
    <Touchable label={accessibleLabel ?? label.title} onPress={() => onPress()} style={styles.row}>
      <RowLabel {...label} />
      <Icon name={icon} color={label.color} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...label }: SwitchRowProps) {
  return (
    <Touchable
      label={label.title}
      accessibilityHint={label.detail}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.chip },
  heading: { marginBottom: spacing.tight },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.gap,
    paddingVertical: 7,
  },
  valueRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  plainRow: {
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: spacing.chip,
    paddingVertical: spacing.gap,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
