import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  maxFontScales,
  textStyles,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

const ACCIDENTAL_PATTERN = /([♯♭])/;

function applyAccidentalFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !ACCIDENTAL_PATTERN.test(child)) {
    return child;
  }
  return child.split(ACCIDENTAL_PATTERN).map((part, index) =>
    ACCIDENTAL_PATTERN.test(part) ? (
      <Text key={index} style={styles.accidental}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {Children.map(children, applyAccidentalFont)}
    </Text>
  );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: fonts.accidental },
  tabular: { fontVariant: ['tabular-nums'] },
});
