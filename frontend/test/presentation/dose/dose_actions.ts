import { buildDose, buildProfile } from '@test/builders/record_builders';
import { openPage, renderSignedInApp } from '@test/support/render_app';

/** Eleven weeks old on the fake clock's 11 January 2027. */
export const BABY = buildProfile({ name: 'Asha', country: 'IN', birthDate: '2026-10-25' });

export function buildRotavirusDose(overrides = {}) {
  return buildDose({
    vaccineId: 'generic_rotavirus',
    diseaseIds: ['rotavirus'],
    dateGiven: '2026-12-06',
    ...overrides,
  });
}

export async function renderPage(pageName, { profile = BABY, records = {}, params = {} } = {}) {
  const app = await renderSignedInApp({ records: { profile: [profile], ...records } });
  await openPage(pageName, { profileId: profile.id, ...params });
  return app;
}
