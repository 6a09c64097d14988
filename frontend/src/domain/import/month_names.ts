import { normalizeText } from '@/domain/utils/normalize_text';

/** January to December in the app's languages, then in others that share the Latin script. */
const MONTH_NAME_LISTS = [
  'january february march april may june july august september october november december',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'januar februar märz april mai juni juli august september oktober november dezember',
  'jänner feber mrz april mai juni juli august september oktober november dezember',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  'січень лютий березень квітень травень червень липень серпень вересень жовтень листопад грудень',
  'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
  'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر',
  'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'januari februari maart april mei juni juli augustus september oktober november december',
  'jan feb mrt apr mei jun jul aug sep okt nov dec',
  // Cards from Central and Eastern Europe write 20.III.2020.
  'i ii iii iv v vi vii viii ix x xi xii',
];

const MINIMUM_ABBREVIATION_LENGTH = 3;

const MONTH_NAMES = MONTH_NAME_LISTS.flatMap((list) =>
  list.split(' ').map((name, index) => ({ name: normalizeText(name), month: index + 1 })),
);

/** Returns the month (1 to 12) that `word` names or abbreviates; null unless exactly one fits. */
export function findMonth(word: string): number | null {
  const key = normalizeText(word);
  const matches = MONTH_NAMES.filter(({ name }) =>
    key.length < MINIMUM_ABBREVIATION_LENGTH ? name === key : name.startsWith(key),
  );
  const month = matches[0]?.month ?? null;
  return matches.every((match) => match.month === month) ? month : null;
}
