import type { Pages } from '../navigation/route_types';
import { DoseDetailPage } from './pages/dose_detail_page';
import { LogDosePage } from './pages/log_dose_page';
import { ReactionFormPage } from './pages/reaction_form_page';

export type DoseRoutes = {
  /** `rowKey` pre-fills the form from a schedule row; `doseId` edits a stored dose. */
  LogDose: { profileId: string; rowKey?: string; vaccineId?: string; doseId?: string };
  DoseDetail: { profileId: string; doseId: string };
  ReactionForm: { profileId: string; doseId: string; reactionId?: string };
};

export const DOSE_PAGES: Pages<DoseRoutes> = {
  LogDose: LogDosePage,
  DoseDetail: DoseDetailPage,
  ReactionForm: ReactionFormPage,
};
