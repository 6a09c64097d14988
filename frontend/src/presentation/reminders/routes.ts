import type { Pages } from '../navigation/route_types';
import { BookAppointmentPage } from './pages/book_appointment_page';
import { LogVisitPage } from './pages/log_visit_page';

export type RemindersRoutes = {
  /** Edits the row's appointment if it has one. */
  BookAppointment: { profileId: string; rowKey: string };
  LogVisit: { profileId: string; rowKey: string };
};

export const REMINDERS_PAGES: Pages<RemindersRoutes> = {
  BookAppointment: BookAppointmentPage,
  LogVisit: LogVisitPage,
};
