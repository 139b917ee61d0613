import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AXIS_GUTTER } from '../../charts/AxisLabels';
import { findNearestIndex } from '../../charts/historyGeometry';

/** A drag that covers this distance vertically first scrolls the list instead. */
const DRAG_THRESHOLD = 8;
/** A finger that rests on a point picks it too. */
const MAX_TAP_DURATION_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps {
  /** The text equivalents of the chart and of the point at `index`. */
  label: string;
  valueText: string;
  pointXs: number[];
  index: number;
  onChange(index: number): void;
  children: ReactNode;
}

/** Picks a point of the plot in `children` by a tap, a drag or a screen reader's swipe. */
export function ChartScrubber(props: ChartScrubberProps) {
  const { label, valueText, pointXs, index, onChange, children } = props;
  const lastIndex = pointXs.length - 1;

  function selectNearestPoint({ x }: { x: number }) {
    onChange(findNearestIndex(pointXs, x - AXIS_GUTTER));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(Math.max(0, Math.min(lastIndex, index + step)));
  }

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: selectNearestPoint,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: selectNearestPoint,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS gives the adjustable trait for this name only, not for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
