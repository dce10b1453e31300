import type { Plot } from '../../../components/chart/chartModel';
import { PlotLabel } from '../../../components/chart/PlotLabel';
import { clipRanges } from '../../../models/chart/series';
import type { LimitSpan, Limits } from '../../../models/chart/trend';
import { LIMIT_COLORS, LIMIT_NAMES } from './trendAppearance';

interface LimitLabelsProps {
  plot: Plot;

  spans: LimitSpan[];
  formatLabel: (name: keyof Limits, value: number) => string;
}

const LABEL_INSET = 6;
const LABEL_GAP = 5;
/** The baseline's label goes under its line, clear of the healthy readings around it. */
const BASELINE_LABEL_OFFSET_EM = 1.9;

/** Names the limits while a single mode is in view. A label with no room is left out. */
export function LimitLabels({ plot, spans, formatLabel }: LimitLabelsProps) {
  const [span, ...otherSpans] = clipRanges(spans, plot.viewport);
  if (span === undefined || otherSpans.length > 0) {
    return null;
  }
  const labels: { name: keyof Limits; y: number }[] = [];
  for (const name of LIMIT_NAMES) {
    const offset = name === 'baseline' ? BASELINE_LABEL_OFFSET_EM * plot.fontSize : -LABEL_GAP;
    const y = plot.projectY(span.limits[name]) + offset;
    const previousY = labels[labels.length - 1]?.y ?? 0;
    if (y - previousY >= plot.fontSize && y <= plot.bottom - LABEL_GAP) {
      labels.push({ name, y });
    }
  }

  return labels.map(({ name, y }) => (
    <PlotLabel
      key={name}
      text={formatLabel(name, span.limits[name])}
      x={plot.left + LABEL_INSET}
      y={y}
      fontSize={plot.fontSize}
      anchor="start"
      color={LIMIT_COLORS[name]}
      weight="medium"
      testID="limit-label"
    />
  ));
}
