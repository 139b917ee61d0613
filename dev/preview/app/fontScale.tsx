import { createContext, useContext, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** In react-native-web, Text and TextInput are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** The multiplier of the enclosing Text, which nested Text inherits. */
const MultiplierContext = createContext<number | null>(null);

function getMultiplier(props: TextProps, fontScale: number, inherited: number | null): number {
  if (props.allowFontScaling === false) {
    return 1;
  }
  return props.maxFontSizeMultiplier
    ? Math.min(fontScale, props.maxFontSizeMultiplier)
    : (inherited ?? fontScale);
}

function scaleTextComponent(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const inherited = useContext(MultiplierContext);
    const multiplier = getMultiplier(props, fontScale, inherited);
    const style = StyleSheet.flatten(props.style) ?? {};
    const fontSize = style.fontSize ?? (inherited === null ? DEFAULT_FONT_SIZE : undefined);
    const scaledStyle = {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: style.lineHeight && style.lineHeight * multiplier,
    };
    return (
      <MultiplierContext value={multiplier}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </MultiplierContext>
    );
  };
}

/** Simulates the system's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  for (const component of [Text, TextInput]) {
    scaleTextComponent(component as unknown as ForwardRefComponent, fontScale);
  }
}
