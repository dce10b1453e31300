import { fireEvent, screen, within } from '@testing-library/react-native';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import { buildWaveform } from '../builders/signals';
import type { PhoneOptions } from './phone';
import { pressButton, pressText, renderSignedInApp } from './renderApp';

export const MOTOR_NAME = 'Tower fan 1';

const CANVAS_LAYOUT = { x: 0, y: 0, width: 356, height: 312 };

/** One second at 1,500 rpm: 1× and 2× running speed, and a larger tone at 3,200 Hz, on gravity. */
export const TONE_CAPTURE = {
  sampleRateHz: 8192,
  rpm: 1500,
  waveform: buildWaveform({
    sampleRateHz: 8192,
    offsetG: 1,
    tones: [
      { frequencyHz: 25, amplitudeG: 0.1 },
      { frequencyHz: 50, amplitudeG: 0.05 },
      { frequencyHz: 3200, amplitudeG: 0.4 },
    ],
  }),
};

export async function navigateToCharts() {
  await pressText(MOTOR_NAME);
  await pressButton('Charts');
}

export async function openCharts(
  motor: Partial<MotorFixture> = {},
  user: OrganisationFixture['user'] = {},
  options?: PhoneOptions,
) {
  const app = await renderSignedInApp({ user, motors: [{ name: MOTOR_NAME, ...motor }] }, options);
  await navigateToCharts();
  return app;
}

export async function selectOption(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Waits for the chart and gives it a size, because Jest runs no layout. */
export async function layOutChart() {
  const canvas = await screen.findByTestId('chart-canvas');
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
}

/** The drawing is hidden from screen readers, which get its summary instead. */
export function getDrawnElements(testID: string) {
  return screen.queryAllByTestId(testID, { includeHiddenElements: true });
}

/** react-native-svg puts a text's string in the `content` prop of its span. */
export function getDrawnLabels(testID: string): string[] {
  return getDrawnElements(testID).map(
    (label) => label.find((node) => typeof node.props.content === 'string').props.content,
  );
}

export function getRows(listTestID: string) {
  return within(screen.getByTestId(listTestID)).getAllByRole('button');
}
