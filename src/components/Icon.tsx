import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../theme';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'accent' }: IconProps) {
  return <Lucide name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
}

/** An icon on a tinted square. */
export function IconTile({ name, size = sizes.touchTarget, tone = 'accent' }: IconTileProps) {
  const borderRadius = (radii.small * size) / sizes.touchTarget;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[`${tone}Fill`] },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
