export interface VibrationLimits {
  baselineMmS: number;
  warningMmS: number;
  faultMmS: number;
}

export type VibrationBand = 'normal' | 'warning' | 'fault';

/** Positions and widths are fractions of the gauge's width. */
export interface GaugeGeometry {
  bandWidths: Record<VibrationBand, number>;
  baselinePosition: number;
  valuePosition: number;
}

/** The scale ends at this multiple of the fault threshold, so the bands never move. */
const SCALE_END_FACTOR = 1.3;

/** Thresholds are strictly greater-than, as on the server. */
export function getVibrationBand(valueMmS: number, limits: VibrationLimits): VibrationBand {
  if (valueMmS > limits.faultMmS) {
    return 'fault';
  }
  return valueMmS > limits.warningMmS ? 'warning' : 'normal';
}

export function getGaugeGeometry(valueMmS: number, limits: VibrationLimits): GaugeGeometry {
  const scaleEndMmS = limits.faultMmS * SCALE_END_FACTOR;
  return {
    bandWidths: {
      normal: limits.warningMmS / scaleEndMmS,
      warning: (limits.faultMmS - limits.warningMmS) / scaleEndMmS,
      fault: (scaleEndMmS - limits.faultMmS) / scaleEndMmS,
    },
    baselinePosition: limits.baselineMmS / scaleEndMmS,
    valuePosition: Math.min(1, valueMmS / scaleEndMmS),
  };
}
