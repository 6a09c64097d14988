const NATIVE_PLURAL_RULES = Intl.PluralRules;

let formatDayCount;

// Hermes has no Intl.PluralRules.
beforeAll(() => {
  delete Intl.PluralRules;
  const { getI18n } = jest.requireActual('@/i18n/i18n');
  formatDayCount = (language, count) => getI18n(language).t('time.span.days', { count });
});

afterAll(() => {
  Intl.PluralRules = NATIVE_PLURAL_RULES;
});

it.each([
  [1, '1 день'],
  [3, '3 дня'],
  [5, '5 дней'],
  [11, '11 дней'],
  [21, '21 день'],
])('writes %i days in Russian without native plural rules', (count, expectedText) => {
  expect(formatDayCount('ru', count)).toBe(expectedText);
});

it.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
])('writes %i days in Arabic without native plural rules', (count, expectedText) => {
  expect(formatDayCount('ar', count)).toBe(expectedText);
});
