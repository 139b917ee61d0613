import { LinearGradient, Path, Rect, type AnimatedProp } from '@shopify/react-native-skia';
import { colors } from '../theme';

interface LineDrawingProps {
  path: AnimatedProp<string>;
  color?: string;
  strokeWidth?: number;
}

export function LineDrawing({ path, color = colors.accent, strokeWidth = 2.5 }: LineDrawingProps) {
  return (
    <Path
      path={path}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
      color={color}
    />
  );
}

/** The amber wash under a line, which fades out towards `height`. */
export function AreaDrawing({ path, height }: { path: AnimatedProp<string>; height: number }) {
  return (
    <Path path={path}>
      <LinearGradient
        start={{ x: 0, y: 0 }}
        end={{ x: 0, y: height }}
        colors={[colors.accentGlow, colors.accentClear]}
      />
    </Path>
  );
}

/** A horizontal line from `left` to `right` at each mark. */
export function GridDrawing(props: { marks: { y: number }[]; left: number; right: number }) {
  const width = props.right - props.left;
  return props.marks.map(({ y }) => (
    <Rect key={y} x={props.left} y={y - 0.5} width={width} height={1} color={colors.divider} />
  ));
}
