import { screen } from '@testing-library/react-native';
import { buildWaveform } from '../builders/signals';
import { getDrawnLabels, layOutChart, openCharts, selectOption } from '../support/charts';

it.each([
  { sampleRateHz: 12_000, sampleCount: 16_384, expectedLabel: '6,000' },
  { sampleRateHz: 25_600, sampleCount: 5000, expectedLabel: '12,800' },
])(
  'acceptance check 10: the FFT x axis ends at half a sample rate of $sampleRateHz Hz',
  async ({ sampleRateHz, sampleCount, expectedLabel }) => {
    const tones = [{ frequencyHz: 25, amplitudeG: 0.1 }];
    const waveform = buildWaveform({ tones, sampleRateHz, sampleCount });
    await openCharts({ capture: { sampleRateHz, rpm: 1500, waveform } });

    await selectOption('FFT');
    await layOutChart();

    expect(getDrawnLabels('chart-x-tick').at(-1)).toBe(expectedLabel);
    expect(screen.getByLabelText(`Showing 0 Hz to ${expectedLabel} Hz`)).toBeOnTheScreen();
  },
);
