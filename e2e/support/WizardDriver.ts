import { expect, type Page } from '@playwright/test';
import type { ControlClient } from '../../dev/control/controlClient';
import type { SensorFailure } from '../../dev/control/controlTypes';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { PhoneOptions } from '../../dev/preview/previewOptions';
import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import type { AppDriver } from './AppDriver';
import type { Translate } from './translate';

/** Operates the commissioning wizard as a technician would. */
export class WizardDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly control: ControlClient,
    private readonly t: Translate,
  ) {}

  /** Signs in and opens the Scan step. The camera is allowed unless `options` says otherwise. */
  async openScan(fixture?: OrganisationFixture, options: PhoneOptions = {}) {
    const permissions = { camera: 'granted', ...options.permissions } as const;
    const organisation = await this.app.openSignedIn(fixture, { ...options, permissions });
    await this.app.openTab('sensors');
    await this.app.getButton(this.t('common:commissionSensor')).first().click();
    await this.expectHeading(this.t('wizard:scan.title'));
    return organisation;
  }

  /** Unpacks a simulated sensor and scans it, which opens the WiFi step. Returns its serial. */
  async scanNewSensor(failure?: SensorFailure): Promise<string> {
    const { serial } = await this.control.createSensor({ failure });
    await this.app.scanValue(serial);
    await this.expectHeading(this.t('wizard:wifi.intro.title'));
    return serial;
  }

  joinSensor(): Promise<void> {
    return this.app.getButton(this.t('wizard:wifi.intro.start')).click();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole('radio', { name }).click();
  }

  /** Goes from the start of the WiFi step to the countdown. */
  async sendNetwork({ ssid, password } = FACILITY_NETWORKS.plant): Promise<void> {
    await this.joinSensor();
    await this.selectOption(ssid);
    await this.app.getField(this.t('wizard:wifi.form.password')).fill(password);
    await this.app.getButton(this.t('wizard:wifi.connect')).click();
  }

  async saveNewMotor(name: string): Promise<void> {
    await this.app.getField(this.t('motorForm:fields.name')).fill(name);
    await this.app.getButton(this.t('wizard:motor.save')).click();
  }

  confirmMount(): Promise<void> {
    return this.app.getButton(this.t('wizard:mount.confirm')).click();
  }

  async expectActiveItem(label: string): Promise<void> {
    await expect(this.page.getByLabel(this.t('wizard:checklist.active', { label }))).toBeVisible();
  }

  /** Once the checklist reaches `label`, moves the phone's clock forward. */
  async skipSecondsAt(label: string, seconds: number): Promise<void> {
    await this.expectActiveItem(label);
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.setSystemTime(nowMs + seconds * 1_000);
  }

  async expectHeading(name: string): Promise<void> {
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
}
