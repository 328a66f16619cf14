import { buildCheckInScenario } from './check-in-scenario';
import { buildContentScenario } from './content-scenario';
import { buildFirstRunScenario } from './first-run-scenario';
import { buildPremiumScenario } from './premium-scenario';

/** Every screen and its important states. Each builder takes the interface language. */
export const SCENARIO_BUILDERS = {
  'first-run': buildFirstRunScenario,
  content: buildContentScenario,
  'check-in': buildCheckInScenario,
  premium: buildPremiumScenario,
};
