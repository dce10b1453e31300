import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { buildStoppedReading, buildTrendReading } from '../../../test/builders/signals';
import type { TrendReading } from '../../models/chart/trend';
import { Sparkline } from './Sparkline';

function renderPaths(readings: TrendReading[] | undefined): string[] {
  render(<Sparkline readings={readings} width={103} height={41.5} />);
  return screen.UNSAFE_queryAllByType(Path).map((path) => path.props.d);
}

describe('Sparkline', () => {
  it('draws the running readings on a scale from zero', () => {
    const readings = [
      buildTrendReading(0, { vibRmsMmS: 2 }),
      buildTrendReading(1, { vibRmsMmS: 4 }),
      buildStoppedReading(2),
    ];

    expect(renderPaths(readings)).toContain('M1.5 21.5L101.5 1.5');
  });

  it('draws nothing for a single reading', () => {
    expect(renderPaths([buildTrendReading(0)])).toEqual([]);
  });

  it('draws nothing while loading', () => {
    expect(renderPaths(undefined)).toEqual([]);
  });
});
