import type { Pages } from '../navigation/route_types';

export type DoseRoutes = {
  /** `rowKey` pre-fills the form from a schedule row; `doseId` edits a stored dose. */
  LogDose: { profileId: string; rowKey?: string; vaccineId?: string; doseId?: string };
  DoseDetail: { profileId: string; doseId: string };
};

export const DOSE_PAGES: Pages<DoseRoutes> = {};
