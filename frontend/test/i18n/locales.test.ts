import { getI18n } from '@/i18n/i18n';
import { LANGUAGES } from '@/i18n/languages';
import { TRANSLATION_LOADERS } from '@/i18n/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function loadMessages(language) {
  return new Map(flattenMessages(TRANSLATION_LOADERS[language]()));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+}}/g))].sort();
}

const ENGLISH = loadMessages('en');

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...ENGLISH.keys()].flatMap((key) => {
    if (key.endsWith('_other')) {
      return pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`));
    }
    return key.endsWith('_one') ? [] : [key];
  });
}

/** A plural form that stands for one number only, such as the Arabic dual, may omit the count. */
function isCountOptional(language, key) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return (
    category !== undefined && counts.filter((count) => rules.select(count) === category).length <= 1
  );
}

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const messages = loadMessages(language);

  it('has every key, with the plural forms of the language', () => {
    expect([...messages.keys()].sort()).toEqual(listExpectedKeys(language).sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatchedKeys = [...messages].flatMap(([key, message]) => {
      const englishMessage = ENGLISH.get(key.replace(PLURAL_SUFFIX, '_other'));
      const optional = isCountOptional(language, key) ? '{{count}}' : '';
      const isMatch =
        String(listPlaceholders(message + optional)) ===
        String(listPlaceholders(englishMessage + optional));
      return isMatch ? [] : [key];
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it('gives each generic vaccine for people a name of its own', () => {
    const names = Object.entries(getI18n(language).t('vaccines', { returnObjects: true }))
      .filter(([vaccineId]) => !/^generic_(pet|dog|cat|horse|rabbit)_/.test(vaccineId))
      .map(([, { name }]) => name);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});
