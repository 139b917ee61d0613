import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { opacities } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: ViewProps['style'];
}

/** The base of every control: a role, a name, and the pressed and disabled opacities. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
