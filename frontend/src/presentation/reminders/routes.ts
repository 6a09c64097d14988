import type { Pages } from '../navigation/route_types';

export type RemindersRoutes = {
  BookAppointment: { profileId: string; rowKey: string };
};

export const REMINDERS_PAGES: Pages<RemindersRoutes> = {};
