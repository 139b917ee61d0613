import { Circle, Group, RoundedRect } from '@shopify/react-native-skia';
import { colors } from '../theme';
import { ChartCanvas } from './ChartCanvas';
import { LineDrawing } from './lineDrawings';

const VIEW_BOX_SIZE = 100;

/** A glide between a low and a high note. */
export function LogoDrawing({ size }: { size: number }) {
  return (
    <Group transform={[{ scale: size / VIEW_BOX_SIZE }]}>
      <RoundedRect x={0} y={0} width={100} height={100} r={24} color={colors.tile} />
      <LineDrawing path="M25 71C52 71 48 29 75 29" strokeWidth={9} />
      <Circle cx={25} cy={71} r={10} color={colors.text} />
      <Circle cx={75} cy={29} r={10} color={colors.text} />
    </Group>
  );
}

export function Logo({ size }: { size: number }) {
  return (
    <ChartCanvas width={size} height={size}>
      <LogoDrawing size={size} />
    </ChartCanvas>
  );
}
