import type { Pages } from '../navigation/route_types';

export type ProfileRoutes = {
  /** `rowKey` opens the detail of that schedule row. */
  Profile: { profileId: string; rowKey?: string };
  ProfileForm: { profileId: string } | undefined;
  PastVaccines: { profileId: string };
  ChangeCountry: { profileId: string };
};

export const PROFILE_PAGES: Pages<ProfileRoutes> = {};
