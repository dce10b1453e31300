import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import type { ChartActions } from './useChartView';

interface ChartGestureAreaProps {
  left: number;
  top: number;
  width: number;
  height: number;
  actions: ChartActions;
  summary: string;
  onHoldStart: () => void;
}

const HOLD_DURATION_MS = 300;
/** Below the 10 points after which an iOS scroll view claims a drag. */
const PAN_START_DISTANCE = 8;
const PAN_VERTICAL_TOLERANCE = 12;
const TAP_MAX_DISTANCE = 10;
const DOUBLE_TAP_MAX_DELAY_MS = 250;

/**
 * Covers the plot only. The y labels keep it clear of the screen's edge, where the back swipe
 * starts, and no gesture here claims a vertical drag, which scrolls the screen.
 * Memoised, because each render sends the gestures' configuration to the native side.
 */
export const ChartGestureArea = memo(function ChartGestureArea({
  actions,
  summary,
  onHoldStart,
  ...bounds
}: ChartGestureAreaProps) {
  const { width } = bounds;

  function moveCursor({ x, numberOfPointers }: PanGestureActiveEvent) {
    if (numberOfPointers === 1) {
      actions.selectAt(x / width, width);
    }
  }

  // Every update sets React state, so the callbacks run on the JavaScript thread.
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX }) => actions.zoom(scaleChange, focalX / width),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    activeOffsetX: [-PAN_START_DISTANCE, PAN_START_DISTANCE],
    failOffsetY: [-PAN_VERTICAL_TOLERANCE, PAN_VERTICAL_TOLERANCE],
    onUpdate: ({ changeX }) => actions.pan(changeX / width),
  });
  const hold = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: (event) => {
      onHoldStart();
      moveCursor(event);
    },
    onUpdate: moveCursor,
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    onActivate: () => actions.reset(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x }) => actions.selectAt(x / width, width),
  });

  // A pinch may start during a hold, because two resting fingers activate the hold too.
  const drags = useSimultaneousGestures(pinch, useCompetingGestures(hold, pan));
  const gesture = useCompetingGestures(drags, useExclusiveGestures(doubleTap, tap));

  return (
    <View style={[styles.position, bounds]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} style={styles.area} testID="chart-plot" />
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute' },
  area: { flex: 1 },
});
