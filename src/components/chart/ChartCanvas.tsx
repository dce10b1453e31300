import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Rect } from 'react-native-svg';
import { getPoint } from '../../models/chart/series';
import { useTheme } from '../../theme/useTheme';
import type { CanvasSize, ChartFrame } from './chartFrame';
import type { ChartModel, Plot } from './chartModel';
import { Trace } from './Trace';
import { XAxis } from './XAxis';
import { YAxisGrid } from './YAxisGrid';

interface ChartCanvasProps {
  model: ChartModel;
  frame: ChartFrame;
  plot: Plot;
  size: CanvasSize;
}

const CURSOR_RADIUS = 5;
/** Keeps the whole stroke of a sample that lies on the plot's edge. */
const CLIP_MARGIN = 2;

/** The drawing of one frame. */
export function ChartCanvas({ model, frame, plot, size }: ChartCanvasProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const { series, limits } = model;
  const cursorPoint = frame.cursor && getPoint(series, frame.cursor.index);
  const traceProps = { series, plot, minSpan: limits.minSpan };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {model.renderBackground && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {model.renderBackground(plot)}
        </Svg>
      )}
      <YAxisGrid
        min={frame.yRange.min}
        max={frame.yRange.max}
        canvasWidth={size.width}
        plotLeft={plot.left}
        plotBottom={plot.bottom}
        fontSize={plot.fontSize}
        formatTick={model.yAxis.formatTick}
      />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect
              x={plot.left - CLIP_MARGIN}
              y={0}
              width={plot.right - plot.left + 2 * CLIP_MARGIN}
              height={plot.bottom + CLIP_MARGIN}
            />
          </ClipPath>
        </Defs>
        <XAxis axis={model.xAxis} plot={plot} />
        {cursorPoint && (
          <Line
            x1={plot.projectX(cursorPoint.x)}
            x2={plot.projectX(cursorPoint.x)}
            y1={plot.top}
            y2={plot.bottom}
            stroke={colors.text}
            strokeOpacity={frame.cursor?.isAutomatic ? 0.35 : 0.9}
          />
        )}
        <G clipPath={`url(#${clipId})`}>
          <Trace
            {...traceProps}
            segments={frame.segments.filter((segment) => segment.isMuted)}
            color={colors.inputBorder}
          />
          <Trace
            {...traceProps}
            segments={frame.segments.filter((segment) => !segment.isMuted)}
            color={colors.primary}
          />
        </G>
        {model.renderForeground?.(plot)}
        {cursorPoint && (
          <Circle
            cx={plot.projectX(cursorPoint.x)}
            cy={plot.projectY(cursorPoint.y)}
            r={CURSOR_RADIUS}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
