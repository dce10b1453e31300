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
import { ZoomButtons } from './ZoomButtons';

interface ChartToolbarProps {
  model: ChartModel;
  frame: ChartFrame;
  actions: ChartActions;
  /** Puts the readout's detail beside its value, to leave more height for the plot. */
  isSingleRow: boolean;
}

const BUTTON_ZOOM_FACTOR = 3;
/** A screen reader crosses the view in this many steps, or sample by sample if there are fewer. */
const CURSOR_STEP_COUNT = 20;

/** The readout and the zoom buttons. */
export function ChartToolbar({ model, frame, actions, isSingleRow }: ChartToolbarProps) {
  const { t } = useTranslation('charts');
  const { series, limits } = model;
  const { viewport, cursor } = frame;
  const isZoomed = canZoomOut(viewport, limits);
  const isSelected = cursor?.isAutomatic === false;
  const readout = cursor && model.getReadout(cursor.index);

  /** Closes in on the cursor, unless the user has moved the view and selected nothing in it. */
  function zoomIn() {
    if (cursor && (isSelected || !isZoomed)) {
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

  const detail = (
    <Text
      variant="secondary"
      color="textSecondary"
      numberOfLines={isSingleRow ? 2 : 1}
      adjustsFontSizeToFit
      style={isSingleRow && styles.inlineDetail}
      testID="chart-detail"
    >
      {readout?.detail ?? t('cursor.none')}
    </Text>
  );

  return (
    <View>
      <View style={styles.row}>
        <ChartReadout
          caption={t(`cursor.${isSelected ? 'selected' : model.automaticCursor}`)}
          readout={readout}
          onStep={stepCursor}
        />
        {isSingleRow && detail}
        <ZoomButtons
          canZoomIn={canZoomIn(viewport, limits)}
          canZoomOut={isZoomed}
          canReset={isZoomed || isSelected}
          onZoomIn={zoomIn}
          onZoomOut={() => actions.zoom(1 / BUTTON_ZOOM_FACTOR, 0.5)}
          onReset={actions.reset}
        />
      </View>
      {!isSingleRow && detail}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  inlineDetail: { flex: 1, marginBottom: spacing.xxs },
});
