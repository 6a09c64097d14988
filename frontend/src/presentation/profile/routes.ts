import type { Pages } from '../navigation/route_types';
import { ChangeCountryPage } from './pages/change_country_page';
import { PastVaccinesPage } from './pages/past_vaccines_page';
import { ProfileFormPage } from './pages/profile_form_page';
import { ProfilePage } from './pages/profile_page';
import { SkipDosePage } from './pages/skip_dose_page';

export type ProfileRoutes = {
  /** `rowKey` opens the detail of that schedule row. */
  Profile: { profileId: string; rowKey?: string };
  ProfileForm: { profileId: string } | undefined;
  PastVaccines: { profileId: string };
  /** `toCountry` preselects the new country. */
  ChangeCountry: { profileId: string; toCountry?: string };
  SkipDose: { profileId: string; rowKey: string };
};

export const PROFILE_PAGES: Pages<ProfileRoutes> = {
  Profile: ProfilePage,
  ProfileForm: ProfileFormPage,
  PastVaccines: PastVaccinesPage,
  ChangeCountry: ChangeCountryPage,
  SkipDose: SkipDosePage,
};
