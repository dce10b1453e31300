import { pairs, ticks, tickStep } from 'd3-array';
import { clampToRange, isInRange, type NumericRange } from './series';
import { createProjection } from './tracePath';

export interface Tick {
  value: number;
  label: string;
}

interface PositionedTick extends Tick {
  /** Centre of the label, in points from the plot's left edge. */
  labelX: number;
}

/** Returns about `tickCount` round ticks inside `viewport`. */
export type TickGenerator = (viewport: NumericRange, tickCount: number) => Tick[];

interface TickLayout {
  plotWidth: number;
  fontSize: number;
  /** How far a label may extend past the plot's edges. */
  overhang: number;
}

/** Widths in IBM Plex Sans. Letters average less than a digit. */
const DIGIT_WIDTH_EM = 0.6;
const SEPARATOR_WIDTH_EM = 0.28;
const SEPARATOR_PATTERN = /[\s.,:]/g;
const LABEL_GAP_EM = 0.75;
const PREFERRED_TICK_SPACING_EM = 4.5;

export function estimateTextWidth(text: string, fontSize: number): number {
  const separatorCount = text.match(SEPARATOR_PATTERN)?.length ?? 0;
  const digitCount = text.length - separatorCount;
  return (digitCount * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM) * fontSize;
}

/** The number of decimals that tells apart the ticks of `range`. */
export function getTickFractionDigits(range: NumericRange, tickCount: number): number {
  return Math.max(0, -Math.floor(Math.log10(tickStep(range.min, range.max, tickCount))));
}

export function createLinearTickGenerator(
  formatValue: (value: number, maxFractionDigits: number) => string,
): TickGenerator {
  return (viewport, tickCount) => {
    const fractionDigits = getTickFractionDigits(viewport, tickCount);
    return ticks(viewport.min, viewport.max, tickCount).map((value) => ({
      value,
      label: formatValue(value, fractionDigits),
    }));
  };
}

function doLabelsOverlap(left: PositionedTick, right: PositionedTick, fontSize: number): boolean {
  const halfWidths = estimateTextWidth(left.label + right.label, fontSize) / 2;
  return right.labelX - left.labelX < halfWidths + LABEL_GAP_EM * fontSize;
}

/**
 * The densest round ticks whose labels do not overlap. `endTick` labels the end of the axis
 * whenever that is visible, and displaces the round ticks that it would touch.
 */
export function layOutTicks(
  generateTicks: TickGenerator,
  viewport: NumericRange,
  { plotWidth, fontSize, overhang }: TickLayout,
  endTick?: Tick,
): PositionedTick[] {
  const projectX = createProjection(viewport, 0, plotWidth);
  const positionTick = (tick: Tick): PositionedTick => {
    const inset = estimateTextWidth(tick.label, fontSize) / 2 - overhang;
    const labelRange = { min: inset, max: plotWidth - inset };
    return { ...tick, labelX: clampToRange(projectX(tick.value), labelRange) };
  };
  const endTicks = endTick && isInRange(endTick.value, viewport) ? [positionTick(endTick)] : [];
  const maxTickCount = Math.floor(plotWidth / (PREFERRED_TICK_SPACING_EM * fontSize));

  for (let tickCount = maxTickCount; tickCount >= 1; tickCount -= 1) {
    const roundTicks = generateTicks(viewport, tickCount)
      .map(positionTick)
      .filter((tick) => !endTicks.some((end) => doLabelsOverlap(tick, end, fontSize)));
    if (!pairs(roundTicks).some(([left, right]) => doLabelsOverlap(left, right, fontSize))) {
      return [...roundTicks, ...endTicks];
    }
  }
  return endTicks;
}
