import {getSamplePhotoPath} from './TestServer';

/** Operates the preview as a user would. Names and labels match exactly, and only on the top screen or sheet. */
export class Phone {
  /** Fields that replace those of the account's profile on the device. */
  profileOverrides = {};

  constructor(page) {
    this.page = page;
    const sheet = page.locator('[aria-modal="true"]');
    this.topLayer = page.locator('#root').or(sheet).last();
  }

  /** Cold-starts the app at `path`, such as `/project/<id>`. Without `account`, the stored session continues. */
  async launchApp(account, path = '/') {
    const session = account && {
      ...account.session,
      user: {...account.session.user, ...this.profileOverrides},
    };
    const query = session
      ? `?${new URLSearchParams({session: JSON.stringify(session)})}`
      : '';
    await this.page.goto(path + query);
    await this.page
      .getByRole('tablist', {includeHidden: true})
      .waitFor({state: 'attached'});
  }

  getByRole(role, name) {
    return this.topLayer.getByRole(role, {name, exact: true});
  }

  getByText(text) {
    const notOnCoveredScreen = this.page.locator(
      ':not([aria-hidden="true"] *)',
    );
    return this.topLayer
      .getByText(text, {exact: true})
      .and(notOnCoveredScreen)
      .filter({visible: true});
  }

  pressButton(name) {
    return this.getByRole('button', name).first().click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  /** Presses a button that opens the photo picker, and picks the sample photos `fileNames`. */
  async pickPhotos(buttonName, fileNames = ['cable-hat-2.jpg']) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles(fileNames.map(fileName => getSamplePhotoPath(fileName)));
  }

  /** Sets a switch of dev/preview/switches.ts. It stays set across reloads. */
  setSwitch(name, isOn) {
    return this.page.evaluate(
      ([key, value]) => {
        window.localStorage.setItem(key, value);
        window.dispatchEvent(new Event('storage'));
      },
      [name, String(isOn)],
    );
  }

  moveToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }
}
