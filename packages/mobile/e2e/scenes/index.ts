// Together, the scenes show every screen and sheet of the app.
import { CONFIGURATION_SCENES } from './configuration';
import { ONBOARDING_SCENES } from './onboarding';
import { PANEL_SCENES } from './panels';
import { PEOPLE_SCENES } from './people';

export const SCENES = {
  ...ONBOARDING_SCENES,
  ...PANEL_SCENES,
  ...CONFIGURATION_SCENES,
  ...PEOPLE_SCENES,
};
