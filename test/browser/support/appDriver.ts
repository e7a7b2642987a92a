import { buildReading } from '../../support/buildReading';
import { createTranslator } from '../../support/catalogs';

/** Thursday, 07:42 in New York. */
export const DEFAULT_NOW = '2027-01-07T07:42:00-05:00';

/** Controls are named in English, and found through the catalogue of the app's `language`. */
export class AppDriver {
  readonly translate;

  constructor(
    readonly page,
    language = 'en',
  ) {
    this.translate = createTranslator(language);
  }

  /** Starts the clock at `now`, stores `readings`, and opens `path` as a cold start. */
  async launch({ path = '/', now = DEFAULT_NOW, readings = [] } = {}) {
    await this.page.clock.install({ time: now });
    if (readings.length > 0) {
      await this.openPath('/');
      await this.seedReadings(readings);
    }
    await this.openPath(path);
  }

  async openPath(path) {
    await this.page.goto(path);
    await this.page.getByRole('main').waitFor();
  }

  seedReadings(readings) {
    return this.page.evaluate(
      (json) => globalThis.tallydropDev.seed(JSON.parse(json)),
      JSON.stringify(readings.map(buildReading)),
    );
  }

  getStoredReadings() {
    return this.page.evaluate(() => globalThis.tallydropDev.readings());
  }

  getRawStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  getButton(name) {
    return this.page.getByRole('button', { name: this.translate(name), exact: true });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name: this.translate(name), exact: true });
  }

  /** Covered screens stay in the DOM, so text is matched among visible elements only. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getDialog() {
    return this.page.getByRole('dialog');
  }

  /** Finds a control of any role, inside the dialog when one is open. */
  getControl(name) {
    const scope = this.page.locator('[aria-modal], body:not(:has([aria-modal]))');
    const [button, radio, toggle] = ['button', 'radio', 'switch'].map((role) =>
      scope.getByRole(role, { name: this.translate(name), exact: true }),
    );
    return button.or(radio).or(toggle);
  }

  async tap(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  /** Taps the time or note button, through "More" where the form has folded them. */
  async tapFormField(name) {
    await this.getButton('Save').waitFor();
    if (await this.getButton('More').isVisible()) await this.tap('More');
    await this.tap(name);
  }

  /** Unlike `tap`, it does not wait for the control to be uncovered. */
  tapCenter({ x, y, width, height }) {
    return this.page.mouse.click(x + width / 2, y + height / 2);
  }

  /** Clicks one screen position twice, whatever is under it the second time. */
  async doubleTap(locator, intervalMs = 200) {
    await locator.click({ trial: true });
    const box = await locator.boundingBox();
    await this.tapCenter(box);
    await this.page.waitForTimeout(intervalMs);
    await this.tapCenter(box);
  }

  typeOnKeypad(text) {
    return this.tap(...Array.from(text, (key) => (key === '.' ? 'Decimal point' : key)));
  }

  async saveAndReturnHome() {
    await this.tap('Save');
    await this.getByTestId('last-reading').waitFor();
  }

  async logReading(valueText, timing?) {
    await this.tap('Log reading');
    await this.typeOnKeypad(valueText);
    if (timing) await this.tap(timing);
    await this.saveAndReturnHome();
  }

  /** Makes `Storage[methodName]` throw for keys containing `keyPart`, until `restoreStorage`. */
  async breakStorage(methodName, keyPart = '') {
    const install = ([method, part]) => {
      const original = Storage.prototype[method];
      globalThis.restoreStorage = () => (Storage.prototype[method] = original);
      Storage.prototype[method] = function (key, ...rest) {
        if (key.includes(part)) throw new DOMException('Injected failure', 'QuotaExceededError');
        return original.call(this, key, ...rest);
      };
    };
    await this.page.addInitScript(install, [methodName, keyPart]);
    await this.page.evaluate(install, [methodName, keyPart]);
  }

  restoreStorage() {
    return this.page.evaluate(() => void globalThis.restoreStorage());
  }
}
