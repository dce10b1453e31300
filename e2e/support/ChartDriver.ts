import { expect, type Page } from '@playwright/test';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { AppDriver } from './AppDriver';
import type { Translate } from './translate';

/** A position in the plot: 0 is its left or top edge, and 1 its right or bottom edge. */
type PlotRatios = [x: number, y: number];

const MOTOR_NAME = 'Tower fan 1';
const MOVE_STEP_COUNT = 12;

/** Opens the Charts screen and touches its plot with real touch events. */
export class ChartDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: Translate,
  ) {}

  async open(motor: Partial<MotorFixture> = {}, user: OrganisationFixture['user'] = {}) {
    const name = motor.name ?? MOTOR_NAME;
    const organisation = await this.app.openSignedIn({ user, motors: [{ ...motor, name }] });
    await this.navigateFromMotors(name);
    return organisation;
  }

  async navigateFromMotors(motorName = MOTOR_NAME): Promise<void> {
    await this.app.getRow(motorName).click();
    await this.app.getButton(this.t('motorDetail:charts')).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openTab(tabName: 'trend' | 'waveform' | 'spectrum'): Promise<void> {
    await this.selectOption(this.t(`charts:tabs.${tabName}`));
  }

  async waitForPlot(): Promise<void> {
    await expect(this.page.getByTestId('chart-plot')).toBeVisible();
  }

  /** Reads the position bar's label, such as "Showing 0 Hz to 6,000 Hz". English only. */
  async getVisibleRange() {
    const label = await this.page.getByTestId('chart-position').getAttribute('aria-label');
    const numbers = label?.replaceAll(',', '').match(/[\d.]+/g) ?? [];
    const [min, max] = [Number(numbers[0]), Number(numbers[1])];
    return { min, max, span: max - min };
  }

  /** Puts one finger on each of `starts`. */
  async touchDown(...starts: PlotRatios[]) {
    await this.waitForPlot();
    const box = await this.page
      .getByTestId('chart-plot')
      .evaluate((plot) => plot.getBoundingClientRect().toJSON());
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', positions: PlotRatios[]) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: positions.map(([x, y], id) => ({
          id,
          x: box.x + x * box.width,
          y: box.y + y * box.height,
        })),
      });
    await sendTouches('touchStart', starts);

    return {
      async moveTo(...ends: PlotRatios[]) {
        for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
          const progress = step / MOVE_STEP_COUNT;
          const positions = starts.map(([x, y], index): PlotRatios => {
            const [endX, endY] = ends[index] ?? [x, y];
            return [x + (endX - x) * progress, y + (endY - y) * progress];
          });
          await sendTouches('touchMove', positions);
        }
      },
      lift: () => sendTouches('touchEnd', []),
    };
  }

  async drag(starts: PlotRatios[], ends: PlotRatios[]): Promise<void> {
    const touch = await this.touchDown(...starts);
    await touch.moveTo(...ends);
    await touch.lift();
  }
}
