import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clampToRange, findNearestIndex, getPoint, getSpan } from '../../models/chart/series';
import { canZoomIn, canZoomOut, centerViewport } from '../../models/chart/viewport';
import { spacing } from '../../theme/metrics';
import { Text } from '../Text';
import type { ChartFrame } from './chartFrame';
import type { ChartModel } from './chartModel';
import { ChartReadout } from './ChartReadout';
import type { ChartActions } from './useChartView';
import { ZOOM_BUTTONS_WIDTH, ZoomButtons } from './ZoomButtons';

interface ChartToolbarProps {
  model: ChartModel;
  frame: ChartFrame;
  actions: ChartActions;
  /** Stacks the parts in a column beside the plot, instead of above it. */
  isColumn: boolean;
}

const BUTTON_ZOOM_FACTOR = 3;
/** A screen reader crosses the view in this many steps, or sample by sample if there are fewer. */
const CURSOR_STEP_COUNT = 20;

/** The readout and the zoom buttons. */
export function ChartToolbar({ model, frame, actions, isColumn }: ChartToolbarProps) {
  const { t } = useTranslation('charts');
  const { series, limits } = model;
  const { viewport, cursor } = frame;
  const isZoomed = canZoomOut(viewport, limits);
  const isSelected = cursor?.isAutomatic === false;
  const readout = cursor && model.getReadout(cursor.index);

  /** Closes in on the cursor, unless that only follows the right edge of a zoomed view. */
  function zoomIn() {
    if (cursor && (isSelected || !isZoomed || model.automaticCursor === 'extreme')) {
      const { x } = getPoint(series, cursor.index);
      actions.show(centerViewport(x, getSpan(viewport) / BUTTON_ZOOM_FACTOR), x);
    } else {
      actions.zoom(BUTTON_ZOOM_FACTOR, 0.5);
    }
  }

  function stepCursor(direction: 1 | -1) {
    const index = cursor?.index ?? findNearestIndex(series, viewport.min);
    const targetX = getPoint(series, index).x + (direction * getSpan(viewport)) / CURSOR_STEP_COUNT;
    const indexStep = Math.max(1, Math.abs(findNearestIndex(series, targetX) - index));
    const indexRange = { min: 0, max: series.xs.length - 1 };
    const { x } = getPoint(series, clampToRange(index + direction * indexStep, indexRange));
    actions.show(centerViewport(x, getSpan(viewport)), x);
  }

  const zoomButtons = (
    <ZoomButtons
      canZoomIn={canZoomIn(viewport, limits)}
      canZoomOut={isZoomed}
      canReset={isZoomed || isSelected}
      onZoomIn={zoomIn}
      onZoomOut={() => actions.zoom(1 / BUTTON_ZOOM_FACTOR, 0.5)}
      onReset={actions.reset}
    />
  );

  return (
    <View style={[styles.toolbar, isColumn && styles.column]}>
      <View style={styles.row}>
        <ChartReadout
          caption={t(`cursor.${isSelected ? 'selected' : model.automaticCursor}`)}
          readout={readout}
          onStep={stepCursor}
        />
        {!isColumn && zoomButtons}
      </View>
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={isColumn ? undefined : 1}
        adjustsFontSizeToFit={!isColumn}
        style={isColumn && styles.columnDetail}
        testID="chart-detail"
      >
        {readout?.details.join(isColumn ? '\n' : ' · ') ?? t('cursor.none')}
      </Text>
      {isColumn && zoomButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xxs, marginHorizontal: spacing.md },
  column: { width: ZOOM_BUTTONS_WIDTH, marginRight: spacing.xs },
  // With large text the buttons move above the value, which stays next to its detail.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  columnDetail: { flex: 1 },
});
