import { fireEvent, screen } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { buildWaveform } from '../builders/signals';
import {
  getDrawnLabels,
  getRows,
  layOutChart,
  openCharts,
  selectOption,
  TONE_CAPTURE,
} from '../support/charts';
import { pressButton } from '../support/renderApp';

const FLAT_CAPTURE = { sampleRateHz: 1024, rpm: 0, waveform: buildWaveform({ offsetG: 1 }) };
const SPIKE_CAPTURE = {
  sampleRateHz: 1000,
  rpm: 1500,
  waveform: buildWaveform({ sampleCount: 1000 }).fill(2, 600, 601),
};

async function openTab(
  tabName: 'Time waveform' | 'FFT',
  capture = TONE_CAPTURE,
  user?: OrganisationFixture['user'],
) {
  await openCharts({ capture }, user);
  await selectOption(tabName);
  await layOutChart();
}

describe('time waveform', () => {
  it('shows the RMS, peak and crest factor without gravity', async () => {
    const tones = [{ frequencyHz: 32, amplitudeG: 0.5 }];
    const waveform = buildWaveform({ tones, offsetG: 1 });

    await openTab('Time waveform', { sampleRateHz: 1024, rpm: 1920, waveform });

    expect(screen.getByTestId('chart-statistics')).toHaveTextContent(
      'RMS0.354 gPeak0.500 gCrest factor1.4',
    );
  });

  it("states the capture's time, rate and length", async () => {
    await openTab('Time waveform');

    expect(screen.getByText(/^Captured .*\d\d:\d\d · 8,192 Hz · 1\.00 s$/)).toBeOnTheScreen();
  });

  it('opens on the 120 ms around the peak', async () => {
    await openTab('Time waveform', SPIKE_CAPTURE);

    expect(screen.getByLabelText('Showing 540 ms to 660 ms')).toBeOnTheScreen();
  });

  it('closes in on the peak with the zoom button', async () => {
    await openTab('Time waveform', SPIKE_CAPTURE);

    await pressButton('Zoom in');

    expect(screen.getByLabelText('Showing 580 ms to 620 ms')).toBeOnTheScreen();
  });

  it('shows the whole capture on request', async () => {
    await openTab('Time waveform');

    await pressButton('Show all');

    expect(screen.getByLabelText('Showing 0.0 ms to 1,000.0 ms')).toBeOnTheScreen();
  });

  it('explains a flat signal', async () => {
    await openTab('Time waveform', FLAT_CAPTURE);

    expect(screen.getByText(/^The signal is flat/)).toBeOnTheScreen();
  });
});

describe('FFT', () => {
  it('lists the highest peaks with their orders', async () => {
    await openTab('FFT');

    const [first, second, third] = getRows('highest-peaks');

    expect(first).toHaveAccessibleName('3,200.0 Hz, 128.0× speed, 0.400 g');
    expect(second).toHaveAccessibleName('25.0 Hz, 1.00× speed, 0.100 g');
    expect(third).toHaveAccessibleName('50.0 Hz, 2.00× speed, 0.0500 g');
  });

  it('zooms to a peak that is tapped', async () => {
    await openTab('FFT');

    await pressButton(/^3,200\.0 Hz/);

    expect(screen.getByLabelText('Showing 3,137.5 Hz to 3,262.5 Hz')).toBeOnTheScreen();
  });

  it("marks 1×, 2× and 3× of the capture's speed", async () => {
    await openTab('FFT');

    fireEvent.press(getRows('harmonics')[0]);

    expect(getDrawnLabels('harmonic-marker')).toEqual(['1×', '2×', '3×']);
  });

  it('ranks running speed first in velocity', async () => {
    await openTab('FFT');

    await selectOption('Velocity');

    expect(getRows('highest-peaks')[0]).toHaveAccessibleName('25.0 Hz, 1.00× speed, 6.24 mm/s');
  });

  it('opens velocity on the first ten orders', async () => {
    await openTab('FFT');

    await selectOption('Velocity');

    expect(screen.getByLabelText('Showing 0 Hz to 250 Hz')).toBeOnTheScreen();
  });

  it('shows velocity up to half the sample rate with "Show all"', async () => {
    await openTab('FFT');
    await selectOption('Velocity');

    await pressButton('Show all');

    expect(getDrawnLabels('chart-x-tick').at(-1)).toBe('4,096');
  });

  it('shows velocity in in/s to a user with imperial units', async () => {
    await openTab('FFT', TONE_CAPTURE, { units: 'imperial' });

    await selectOption('Velocity');

    expect(screen.getByTestId('chart-value')).toHaveTextContent('0.246 in/s');
  });

  it('shows decibels relative to 1 µg', async () => {
    await openTab('FFT');

    await selectOption('dB');

    expect(screen.getByTestId('chart-value')).toHaveTextContent('112.0 dB');
  });

  it('keeps the selected peak when the quantity changes', async () => {
    await openTab('FFT');
    await pressButton(/^3,200\.0 Hz/);

    await selectOption('Velocity');

    expect(screen.getByTestId('chart-detail')).toHaveTextContent('3,200.0 Hz · 128.0× speed');
  });

  it('gives screen readers a summary', async () => {
    await openTab('FFT');

    expect(screen.getByTestId('chart-plot')).toHaveAccessibleName(
      'FFT spectrum from 0 to 4,096 Hz. Highest peak 0.400 g at 3,200.0 Hz.',
    );
  });

  it('shows no speed markers for a stopped motor', async () => {
    await openTab('FFT', { ...TONE_CAPTURE, rpm: 0 });

    expect(getDrawnLabels('harmonic-marker')).toEqual([]);
  });

  it('lists no peaks for a flat signal', async () => {
    await openTab('FFT', FLAT_CAPTURE);

    expect(screen.queryByText('Highest peaks')).not.toBeOnTheScreen();
  });
});

it.each(['Time waveform', 'FFT'])('%s says "No captures yet" without one', async (tabName) => {
  await openCharts({ capture: null });

  await selectOption(tabName);

  expect(await screen.findByText('No captures yet')).toBeOnTheScreen();
});
