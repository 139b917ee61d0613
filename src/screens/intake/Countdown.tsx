import { Path } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { AppText } from '../../components/AppText';
import { intakeText } from '../../i18n/take';
import { useLiveReading } from '../../model/hooks';
import type { LiveReadings } from '../../take/liveReadings';
import { colors } from '../../theme';
import { useLiveValue } from './useLiveValue';

const STROKE_WIDTH = 6;

function SecondsLeft({ durationS }: { durationS: number }) {
  const secondsLeft = useLiveReading(readings => Math.ceil(durationS - readings.elapsedS));
  return (
    <AppText
      variant="headline"
      isTabular
      allowFontScaling={false}
      accessibilityLabel={intakeText.describeCountdown(secondsLeft)}
    >
      {secondsLeft}
    </AppText>
  );
}

export function Countdown({ durationS, size }: { durationS: number; size: number }) {
  const remainingFraction = useLiveValue(
    useCallback((readings: LiveReadings) => 1 - readings.elapsedS / durationS, [durationS]),
  );
  const radius = (size - STROKE_WIDTH) / 2;
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;
  const ring = {
    path: `M${size / 2} ${STROKE_WIDTH / 2}${halfCircle} ${2 * radius}${halfCircle} ${-2 * radius}`,
    style: 'stroke',
    strokeWidth: STROKE_WIDTH,
    strokeCap: 'round',
  } as const;
  return (
    <View>
      <ChartCanvas width={size} height={size}>
        <Path {...ring} color={colors.outline} />
        <Path {...ring} color={colors.accent} end={remainingFraction} />
      </ChartCanvas>
      <View style={[StyleSheet.absoluteFill, styles.number]}>
        <SecondsLeft durationS={durationS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center' },
});
