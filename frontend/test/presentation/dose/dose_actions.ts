import { buildDose } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import { openPage, renderSignedInApp } from '@test/support/render_app';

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
