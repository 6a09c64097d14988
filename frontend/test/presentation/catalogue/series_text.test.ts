import { bundledDataset } from '@/dataset/bundled_dataset';
import { listDiseaseSchedules } from '@/domain/catalogue/disease_schedules';
import { Formatter } from '@/i18n/formatter';
import { describeDoseCount, listSeriesSteps } from '@/presentation/catalogue/series_text';

const formatter = new Formatter('en', null);

function findSeries(country, diseaseId, vaccineId = undefined) {
  const residence = { kind: 'human', species: null, country };
  const [{ series }] = listDiseaseSchedules(bundledDataset, [diseaseId], residence);
  return series.find((item) => !vaccineId || item.vaccineId === vaccineId);
}

function listTitles(series) {
  return listSeriesSteps(formatter, series).map(({ title }) => title);
}

describe('listSeriesSteps', () => {
  it('times the second US HPV dose by its recommended interval', () => {
    expect(listTitles(findSeries('US', 'hpv'))).toEqual([
      'At 11 years',
      '6 months after the previous dose',
    ]);
  });

  it('repeats the flu vaccine every year', () => {
    expect(listTitles(findSeries('US', 'influenza'))).toContain('Every year, before the season');
  });

  it('gives the infant RSV antibody once', () => {
    expect(listTitles(findSeries('DE', 'rsv', 'generic_rsv_antibody'))).toEqual(['At birth']);
  });
});

describe('describeDoseCount', () => {
  it('counts a booster apart from the first doses', () => {
    expect(describeDoseCount(formatter.t, findSeries('DE', 'hib'))).toBe('2 doses, then a booster');
  });
});
