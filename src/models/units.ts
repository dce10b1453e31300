import type { User } from '../stores/api/generatedApi';

export type Units = User['units'];

export type QuantityKind =
  'vibration' | 'temperature' | 'power' | 'speed' | 'load' | 'runningHours' | 'voltage';

const MILLIMETRES_PER_INCH = 25.4;
const HORSEPOWER_PER_KILOWATT = 1.341;
const FAHRENHEIT_PER_CELSIUS = 9 / 5;
const FAHRENHEIT_AT_ZERO_CELSIUS = 32;

/** Converts a stored (metric) value to the unit that `units` displays for `kind`. */
export function convertFromMetric(kind: QuantityKind, metricValue: number, units: Units): number {
  if (units === 'metric') return metricValue;
  switch (kind) {
    case 'vibration':
      return metricValue / MILLIMETRES_PER_INCH;
    case 'temperature':
      return metricValue * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_AT_ZERO_CELSIUS;
    case 'power':
      return metricValue * HORSEPOWER_PER_KILOWATT;
    default:
      return metricValue;
  }
}

/** The inverse of `convertFromMetric`. */
export function convertToMetric(kind: QuantityKind, value: number, units: Units): number {
  if (units === 'metric') return value;
  switch (kind) {
    case 'vibration':
      return value * MILLIMETRES_PER_INCH;
    case 'temperature':
      return (value - FAHRENHEIT_AT_ZERO_CELSIUS) / FAHRENHEIT_PER_CELSIUS;
    case 'power':
      return value / HORSEPOWER_PER_KILOWATT;
    default:
      return value;
  }
}
