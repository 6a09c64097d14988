import { getI18n } from '@/i18n/i18n';

import { API_URL, PREVIEW_URL } from './addresses';
import { readMailedCode } from './api';

/** Operates the browser preview as a user does, in the language of its browser context. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.t = getI18n(language).t;
  }

  /** `settings` are those of the preview's stand-ins, such as `{ cameraPermission: 'denied' }`. */
  async open(settings = {}) {
    await this.page.addInitScript(
      (entries) => {
        for (const [name, value] of entries) {
          localStorage.setItem(`preview.${name}`, localStorage.getItem(`preview.${name}`) ?? value);
        }
      },
      Object.entries({ apiUrl: API_URL, ...settings }),
    );
    await this.page.goto(PREVIEW_URL);
  }

  /** Finds the control whose label contains `name`. Of several, it takes the topmost layer's. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name }).last();
  }

  async press(name, role = 'button') {
    await this.getControl(name, role).click();
  }

  async fill(label, text) {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async pickDate(fieldLabel, date) {
    await this.press(fieldLabel);
    await this.page.getByTestId('date-picker-input').fill(date);
    await this.page.getByRole('button', { name: this.t('common.ok'), exact: true }).click();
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

  async signIn(email, settings = {}) {
    await this.open(settings);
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
