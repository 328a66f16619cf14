import type { SimulatedDevice } from '../../../dev/browser/simulated-device';
import { expectUi, type OpenAppOptions, type TestApp } from '../open-app';

type Step = (app: TestApp) => Promise<unknown>;

/** One state of a screen. Its fields are applied in the order in which they are declared here. */
export interface ScreenState {
  name: string;
  /** Stays in effect for the following states. */
  device?: Partial<SimulatedDevice>;
  setUp?: Step;
  /** Without it, the state continues on the previous state's screen. */
  path?: string;
  steps?: Step[];
  /** Visible text that proves that the state was reached. */
  expectedText: string | RegExp;
  /** Runs after the inspection. */
  tearDown?: Step;
}

/** States that one phone goes through in order. */
export interface Scenario {
  options: OpenAppOptions;
  states: ScreenState[];
}

/** The last match is the one in the topmost sheet. */
export function pressControl(name: string | RegExp, role = 'button'): Step {
  return ({ page }) => page.getByRole(role, { name }).last().click();
}

export function fillField(name: string, text: string): Step {
  return ({ page }) =>
    page.getByRole('textbox', { name }).or(page.getByRole('searchbox', { name })).fill(text);
}

async function openPath({ page }: TestApp, path: string) {
  await page.evaluate(() => window.router.canDismiss() && window.router.dismissAll());
  await page.waitForFunction(() => !window.router.canDismiss());
  await page.evaluate((href) => window.router.navigate(href), path);
  await expectUi(page).toHaveURL((url) => url.pathname === path.split('?')[0]);
}

export async function enterState(app: TestApp, state: ScreenState) {
  if (state.device) await app.setDevice(state.device);
  await state.setUp?.(app);
  if (state.path) await openPath(app, state.path);
  for (const runStep of state.steps ?? []) await runStep(app);
  await app.expectText(state.expectedText);
}
