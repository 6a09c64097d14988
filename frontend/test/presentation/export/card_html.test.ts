import { bundledDataset } from '@/dataset/bundled_dataset';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { Formatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/languages';
import { renderCardHtml } from '@/presentation/export/card/card_html';
import {
  buildDose,
  buildPetProfile,
  buildProfile,
  buildProfileRecords,
  buildSkip,
} from '@test/builders/record_builders';

const MMR = { vaccineId: 'generic_mmr', diseaseIds: ['measles', 'mumps', 'rubella'] };

function renderCard(records: object, language: Language = 'en') {
  const formatter = new Formatter(language, 'GB');
  const profileRecords = buildProfileRecords(records);
  const today = '2027-01-10';
  return renderCardHtml(profileRecords, computeSchedule(profileRecords, bundledDataset, today), {
    dataset: bundledDataset,
    today,
    formatter,
  });
}

function renderCardText(records: object) {
  return renderCard(records)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('renderCardHtml', () => {
  it("keeps the users' text as text", () => {
    const dose = buildDose({ customVaccineName: '<b>', lot: '<b>', clinic: '<b>' });

    expect(renderCard({ profile: buildProfile({ name: '<b>ليلى' }), doses: [dose] })).not.toContain(
      '<b>',
    );
  });

  it('lists the diseases of a combination on one line', () => {
    expect(renderCardText({ doses: [buildDose({ ...MMR, dateGiven: '2026-10-05' })] })).toContain(
      'Measles, mumps, rubella 5 Oct 2026 ',
    );
  });

  it.each([
    ['a person', buildProfile({ sex: 'm' }), '男'],
    ['a pet', buildPetProfile({ sex: 'm' }), '公'],
  ])('states the sex of %s in the words for that kind', (_kind, profile, expectedWord) => {
    expect(renderCard({ profile }, 'zh')).toContain(`<dd>${expectedWord}</dd>`);
  });

  it('marks a dose that does not count', () => {
    const doses = ['2026-10-05', '2026-10-10'].map((dateGiven) => buildDose({ ...MMR, dateGiven }));

    expect(renderCardText({ doses })).toContain('5 Oct 2026 10 Oct 2026*');
  });

  it('words an undated dose as reported', () => {
    const skips = [buildSkip({ diseaseId: 'tuberculosis', reason: 'given_date_unknown' })];

    expect(renderCardText({ skips })).toContain('Tuberculosis 1 dose reported without a date');
  });

  it('leaves out notes and declined doses', () => {
    const records = {
      doses: [buildDose({ notes: 'Private' })],
      skips: [buildSkip({ diseaseId: 'rotavirus' })],
    };

    expect(renderCardText(records)).not.toMatch(/Private|Rotavirus/);
  });

  it("shows the expiry of a pet's certificate", () => {
    const dose = buildDose({
      vaccineId: 'generic_pet_rabies',
      diseaseIds: ['rabies'],
      validUntil: '2029-05-01',
    });

    expect(renderCardText({ profile: buildPetProfile(), doses: [dose] })).toContain(
      'Valid until 1 May 2029',
    );
  });

  it('lays out an Arabic card from right to left', () => {
    expect(renderCard({}, 'ar')).toContain('<html lang="ar" dir="rtl">');
  });
});
