import { API_URL } from './environment';

/** One simulated phone: a browser context with its own storage. */
export class Device {
  tapCount = 0;
  /** The links that the app handed to other apps. They are recorded and never opened. */
  openedUrls = [];
  uncaughtErrors = [];

  constructor(page) {
    this.page = page;
  }

  static async attachToPage(page) {
    const device = new Device(page);
    page.on('pageerror', (error) => device.uncaughtErrors.push(error.message));
    await page.exposeFunction('recordOpenedUrl', (url) => device.openedUrls.push(url));
    await page.addInitScript((apiUrl) => {
      window.KEYFOLK_API_URL = apiUrl;
      window.open = (url) => window.recordOpenedUrl(url);
    }, API_URL);
    return device;
  }

  /** Launches the app at `path`. The first launch stores the session of `agent`, as a sign-in would. */
  async launchApp(agent, path = '/') {
    await this.page.addInitScript(
      ({ token, userId }) => {
        if (localStorage.getItem('dev/hasLaunched')) return;
        localStorage.setItem('dev/hasLaunched', 'true');
        localStorage.setItem('dev/sessionToken', token);
        localStorage.setItem('signedInUserId', userId);
      },
      { token: agent.token, userId: agent.profile.id },
    );
    await this.page.goto(path);
  }

  /** A string must equal the whole accessible name. Use a regular expression for a part. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label) {
    return this.getControl(label, 'textbox');
  }

  /** Matches visible text on the current screen or sheet. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Playwright would scroll a sheet that is still below the viewport, and the scroll cancels the press. */
  async waitForSheetToOpen() {
    await this.page.evaluate(async () => {
      const getHeadingTop = () =>
        [...document.querySelectorAll('[role="dialog"]')]
          .at(-1)
          ?.querySelector('[role="heading"]')
          ?.getBoundingClientRect().top;
      let previousTop;
      while (getHeadingTop() !== previousTop || previousTop >= window.innerHeight) {
        previousTop = getHeadingTop();
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      }
    });
  }

  async tapControl(name, role) {
    const control = this.getControl(name, role);
    await control.waitFor();
    await this.waitForSheetToOpen();
    await control.tap();
    this.tapCount += 1;
  }

  /** Drags a finger from the centre of `locator`. A negative `distance` swipes to the left. */
  async swipeHorizontally(locator, distance) {
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = 10;
    for (let step = 0; step <= stepCount; step += 1) {
      const touchPoints = [
        { x: box.x + box.width / 2 + (distance * step) / stepCount, y: box.y + box.height / 2 },
      ];
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Scrolls until `locator` is at the top of its list, or as near as it gets. */
  scrollToElement(locator) {
    return locator.first().evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }
}
