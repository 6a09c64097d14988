import { getI18n } from '@/i18n/i18n';
import { LANGUAGES } from '@/i18n/languages';
import { writeStoredSession } from '@/store/session/stored_session';

import { API_URL, PREVIEW_URL } from './addresses';
import { createFamily, readMailedCode } from './api';

/** Operates the browser preview as a user does, in the language of its browser context. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.t = getI18n(language).t;
    this.direction = LANGUAGES[language].isRtl ? 'rtl' : 'ltr';
  }

  /** `settings` are those of the preview's stand-ins, such as `{ cameraPermission: 'denied' }`. */
  async open(settings = {}) {
    await this.page.addInitScript(
      (entries) => {
        for (const [name, value] of entries) {
          localStorage.setItem(`preview.${name}`, localStorage.getItem(`preview.${name}`) ?? value);
        }
      },
      // With another `direction`, the preview would reload as soon as it starts.
      Object.entries({ apiUrl: API_URL, direction: this.direction, ...settings }),
    );
    await this.page.goto(PREVIEW_URL);
  }

  /** Opens the app as it starts for an `account` that is already signed in. */
  async openAs({ userId: id, email, displayName, token }, settings = {}) {
    const secureSettings = {};
    await writeStoredSession(
      { setItem: async (key, value) => (secureSettings[`secure.${key}`] = value) },
      { state: 'active', user: { id, email, displayName }, token, tokenReceivedAt: Date.now() },
    );
    await this.open({ ...secureSettings, ...settings });
  }

  /** Opens the app as the owner of a new family that holds `records`, and returns that family. */
  async openFamily(records = {}, settings = {}) {
    const family = await createFamily(records);
    await this.openAs(family, settings);
    return family;
  }

  /** Finds the control whose label contains `name`. Of several, it takes the topmost layer's. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name }).last();
  }

  async press(name, role = 'button') {
    await this.getControl(name, role).click();
  }

  /** Presses the button whose whole label is `name`. */
  async pressExact(name) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async fill(label, text) {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async pickDate(fieldLabel, date) {
    await this.press(fieldLabel);
    await this.page.getByTestId('date-picker-input').fill(date);
    await this.pressExact(this.t('common.ok'));
  }

  /** Opens a country picker and picks the one match of `englishName`, in any language. */
  async pickCountry(fieldLabel, englishName) {
    await this.press(fieldLabel);
    await this.fill(this.t('common.searchCountries'), englishName);
    await this.page.getByRole('dialog').getByRole('button').last().click();
  }

  /** Presses a button that opens a picker, and picks a file with `content`. */
  async chooseFile(buttonName, name, content, mimeType = 'application/octet-stream') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await fileChooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  async scanQrCode(text) {
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('preview:scan', { detail })),
      text,
    );
  }

  async passWelcome() {
    for (const step of ['family', 'reminders', 'advice']) {
      await this.press(this.t(`onboarding.welcome.${step}.action`));
    }
  }

  async requestCode(email) {
    await this.fill(this.t('onboarding.signIn.email'), email);
    await this.press(this.t('onboarding.signIn.sendCode'));
    await this.page.getByText(this.t('onboarding.signIn.codeTitle'), { exact: true }).waitFor();
  }

  /** Goes through the welcome pages and signs in with a mailed code. */
  async signIn(email) {
    await this.open();
    await this.passWelcome();
    await this.requestCode(email);
    await this.fill(this.t('onboarding.signIn.code'), await readMailedCode(email));
  }

  async openProfile(name) {
    await this.page
      .getByRole('button', { name: new RegExp(`^${name}, `) })
      .first()
      .click();
  }

  async openTab(tabKey) {
    await this.press(this.t(`common.tabs.${tabKey}`), 'tab');
  }
}
