import { openApp, type OpenAppOptions, type TestApp } from './open-app';
import { NINO } from './sample-contacts';

export function openCheckInForm(options: OpenAppOptions = {}) {
  return openApp({ path: '/check-in?minutes=15', stored: { contacts: [NINO] }, ...options });
}

export async function pressStart(app: TestApp) {
  await app.pressButton('Start check-in');
  await app.page.getByRole('timer').waitFor();
}

export async function openRunningCheckIn(options?: OpenAppOptions) {
  const app = await openCheckInForm(options);
  await pressStart(app);
  return app;
}

/** Types `pin` on the pad with `title`, and submits it. */
export async function enterPin({ page }: TestApp, pin: string, title: string | RegExp = 'Enter your PIN') {
  const pad = page.getByRole('dialog', { name: title });
  for (const digit of pin) await pad.getByRole('button', { name: digit, exact: true }).click();
  await pad.getByRole('button').last().click();
}

/** Makes the simulated phone throw from a call that the check-in form makes while it renders. */
export function breakCheckInForm({ page }: TestApp) {
  return page.evaluate(() => {
    const { getState } = window.simulatedDevice;
    window.simulatedDevice.getState = () =>
      Object.defineProperty({ ...getState() }, 'isNotificationTimingExact', {
        enumerable: false,
        get() {
          throw new Error('The simulated notification service failed.');
        },
      });
  });
}
