import { bundledDataset } from '@/dataset/bundled_dataset';
import { writeFhirBundle } from '@/domain/export/fhir_writer';
import type { Dose } from '@/domain/records/record_types';
import { CVX_SYSTEM, importContent, reviewContent } from '@test/builders/import_builders';
import { buildDose, buildProfileRecords } from '@test/builders/record_builders';

const catalogue = bundledDataset.getCatalogue();

function writeDoses(doses: Dose[]) {
  return writeFhirBundle(buildProfileRecords({ doses }), catalogue);
}

describe('writeFhirBundle', () => {
  it('round-trips every human vaccine of the catalogue', () => {
    const vaccines = catalogue.vaccines.filter(({ target }) => target === 'human');
    const doses = vaccines.map(({ id, diseaseIds }) => buildDose({ vaccineId: id, diseaseIds }));

    const [patient] = importContent(writeDoses(doses));

    expect(patient?.rows.map(({ vaccineId }) => vaccineId)).toEqual(vaccines.map(({ id }) => id));
  });

  it("round-trips a dose's details", () => {
    const details = { doseNumber: 2, lot: '007', clinic: 'Riverside', notes: 'Left arm' };

    expect(
      reviewContent(writeDoses([buildDose({ ...details, dateGiven: '2026-02-03' })])),
    ).toMatchObject([{ date: '2026-02-03', row: details }]);
  });

  it('round-trips a custom vaccine, even if it has the name of a catalogue entry', () => {
    const dose = buildDose({ customVaccineName: 'MMR', diseaseIds: ['measles'] });

    expect(reviewContent(writeDoses([dose]))).toMatchObject([
      { status: 'ready', row: { vaccineId: null, vaccineText: 'MMR', diseaseIds: ['measles'] } },
    ]);
  });

  it('gives other systems a CVX code', () => {
    const bundle = JSON.parse(writeDoses([buildDose({ vaccineId: 'generic_mmr' })]));

    expect(bundle.entry[1].resource.vaccineCode.coding).toContainEqual({
      system: CVX_SYSTEM,
      code: '03',
    });
  });

  it('writes no null or empty element', () => {
    expect(writeDoses([buildDose()])).not.toMatch(/null|""|\[\]|\{\}/);
  });
});
