import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { ControlClient, TestOrganisation } from '../../dev/control/controlClient';
import type { Login } from '../../dev/control/controlTypes';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { PhoneOptions } from '../../dev/preview/previewOptions';
import type { Language } from '../../src/localization/languages';
import { getServerUrl } from './environment';
import type { Translate } from './translate';

type TabName = 'motors' | 'sensors' | 'alerts' | 'settings';

/** Navigators keep covered screens mounted, and hide them from assistive technology. */
const UNCOVERED_ELEMENT = ':not([aria-hidden="true"] *):visible';

/** Operates the app in the preview as a user would, and scripts the fake phone under it. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly control: ControlClient,
    private readonly language: Language,
    private readonly t: Translate,
  ) {}

  /** Creates an isolated organisation whose user has the project's language. */
  createOrganisation(fixture: OrganisationFixture = {}): Promise<TestOrganisation> {
    const user = { language: this.language, ...fixture.user };
    return this.control.createOrganisation({ ...fixture, user });
  }

  /** Launches the app on a new phone, signed out. */
  async open(options: PhoneOptions = {}): Promise<void> {
    await this.page.addInitScript(
      (phoneOptions) => {
        window.phoneOptions = phoneOptions;
      },
      { phoneId: randomUUID(), ...options },
    );
    const query = new URLSearchParams({ controlUrl: getServerUrl('CONTROL_URL') });
    await this.page.goto(`${getServerUrl('PREVIEW_URL')}/phone.html?${query}`);
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.getField(this.t('auth:email.label')).fill(email);
    await this.getField(this.t('auth:password.label')).fill(password);
    await this.getButton(this.t('auth:signIn.submit')).click();
    await expect(this.page.getByRole('tablist').last()).toBeVisible();
  }

  /** Creates an organisation from `fixture`, and opens Motors as its user. */
  async openSignedIn(fixture?: OrganisationFixture, options?: PhoneOptions) {
    const [organisation] = await Promise.all([
      this.createOrganisation(fixture),
      this.open(options),
    ]);
    await this.signIn(organisation.user);
    return organisation;
  }

  /** Kills and relaunches the app. Storage, the keychain, permissions and connectivity are kept. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Runs `script` in the browser, so it can use only its parameters and no outer variable. */
  async scriptPhone<Result, Argument = undefined>(
    script: (phone: FakeServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    return this.page.evaluate<Awaited<Result>>(
      `(${script.toString()})(window.fakeServices, ${JSON.stringify(argument)})`,
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.scriptPhone(
      (phone, value: boolean) => phone.connectivity.setOnline(value),
      isOnline,
    );
  }

  scanValue(value: string): Promise<void> {
    return this.scriptPhone((phone, code: string) => phone.camera.scanValue(code), value);
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common:tabs.${tabName}`) }).click();
  }

  /** A string must match the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds the button whose accessible name contains `text`, such as a row by its title. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input:visible'));
  }

  /** Finds text on the screen in front. A string must match an element's whole text. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(UNCOVERED_ELEMENT));
  }
}
