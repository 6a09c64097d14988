import type { Pages } from '../navigation/route_types';
import { FamilySetupPage } from './pages/family_setup_page';
import { NewFamilyPage } from './pages/new_family_page';
import { SignInPage } from './pages/sign_in_page';
import { WelcomePage } from './pages/welcome_page';

export type OnboardingRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  /** Opened over the app when the session has expired. */
  SignInAgain: undefined;
  FamilySetup: undefined;
  NewFamily: undefined;
};

export const ONBOARDING_PAGES: Pages<OnboardingRoutes> = {
  Welcome: WelcomePage,
  SignIn: SignInPage,
  SignInAgain: SignInPage,
  FamilySetup: FamilySetupPage,
  NewFamily: NewFamilyPage,
};
