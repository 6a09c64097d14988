export type ColumnRole =
  | 'vaccine'
  | 'disease'
  | 'date'
  | 'dose'
  | 'lot'
  | 'clinic'
  | 'notes'
  | 'status'
  | 'cvx'
  | 'patient'
  | 'name'
  | 'birthDate'
  | 'ignored';

const MAXIMUM_HEADER_LENGTH = 60;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
const SEPARATOR_PATTERN = /[\s_.,:;/()*?'’-]+/g;
const DOSE_PATTERN =
  /dose|dosis|booster|rappel|refuerzo|reforco|auffrisch|доза|дозы|جرعة|खुराक|剂次/;
const AGE_PATTERN =
  /^\d[\d ]*(?:week|wk|month|year|woche|monat|jahr|semaine|mois|semana|mes|нед|мес|тиж|міс)/;
const BIRTH_DOSE_PATTERN =
  /^(?:at |bei |a la |al |ao |при )?(?:birth|geburt|naissance|nacer|nacimiento|nascer|nascimento|рождени.|народженн.)$/;

/**
 * The first match wins: "Date of birth" and "Next dose due" are not the vaccination's date, and
 * "Vaccine lot" and "Vaccination date" are not the vaccine. Patterns are lower case, unaccented.
 */
const HEADER_PATTERNS: readonly (readonly [ColumnRole, RegExp])[] = [
  [
    'birthDate',
    /^(?!.*\b(?:dose|at)\b).*(?:birth|\bd ?o ?b\b|\bborn\b|geburt|naissance|nacimiento|nascimento|рожден|народжен|ميلاد|जन्म|出生)/,
  ],
  [
    'ignored',
    /next|\bdue\b|expir|\bexp\b|valid|until|\bage\b|\bvis\b|manufactur|route|\bsite\b|recorded|created|update|entered|print|report|export|reaction|nachste|gultig|hersteller|prochain|proxim|vencim|caduc|следующ|наступн|القادم|अगल|下次|有效/,
  ],
  // The dates of a plan are not those of vaccinations.
  [
    'ignored',
    /scheduled|planned|recomm?[ae]nd|geplant|fallig|empfohlen|prevu|previst|programad|agendad|планов|планир|рекоменд|计划|预约/,
  ],
  ['cvx', /cvx/],
  ['lot', /\blote?\b|\blot ?(?:n|#)|batch|charge|серия|серія|تشغيلة|बैच|批号/],
  ['status', /status|statut|estado|статус|حالة|स्थिति|状态/],
  [
    'notes',
    /note|\bnotas?\b|comment|remark|bemerk|notiz|remarque|observa|coment|примеч|приміт|ملاحظ|टिप्पणी|备注/,
  ],
  ['date', /\bdate|date\b|datum|fecha|\bdata\b|дата|تاريخ|तारीख|दिनांक|तिथि|日期|时间/],
  [
    'clinic',
    /clini|klinik|provider|administering|doctor|physician|hospital|location|facility|\bplace\b|where|\bby\b|\bvet\b|veterinar|arzt|praxis|medecin|\blieu\b|centro|lugar|medico|клиник|клінік|врач|лікар|عيادة|अस्पताल|单位|医院/,
  ],
  [
    'patient',
    /patient|person|child|\bpet\b|\bwho\b|member|(?:first|last|full|given|family) name|\bkind\b|enfant|paciente|пациент|пацієнт|ребен|дитина|姓名/,
  ],
  [
    'date',
    /given|administered|received|vaccinated|immuni[sz]ed|\bwhen\b|geimpft|^(?:done|completed)$/,
  ],
  ['dose', DOSE_PATTERN],
  ['dose', AGE_PATTERN],
  [
    'vaccine',
    /vacc|\bvax|vacun|vacin|impf|immuni|imuniz|\bshots?\b|\bjabs?\b|product|produit|produto|brand|вакцин|прививк|щеплен|препарат|لقاح|تطعيم|टीक|वैक्सीन|疫苗/,
  ],
  [
    'disease',
    /disease|antigen|against|krankheit|maladie|enfermedad|doenca|болезн|хвороб|مرض|रोग|疾病/,
  ],
  ['name', /^(?:name|nom|nombre|nome|имя|ім я|الاسم|नाम|名称)$/],
];

const VACCINE_NAME_PATTERN = /^(?:vaccines?|shots?) (?:given|administered|received)$/;

function normalizeHeader(header: string): string {
  return header
    .replace(CAMEL_CASE_PATTERN, '$1 $2')
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Returns what a header cell says that its column holds; null if the wording is unknown. */
export function getHeaderRole(header: string): ColumnRole | null {
  if (header.length > MAXIMUM_HEADER_LENGTH) return null;
  const key = normalizeHeader(header);
  if (VACCINE_NAME_PATTERN.test(key)) return 'vaccine';
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

/** Beside ages such as "6 weeks", the header "Birth" means the birth dose, not the birth date. */
export function listHeaderRoles(headers: readonly string[]): (ColumnRole | null)[] {
  const hasAges = headers.some((header) => AGE_PATTERN.test(normalizeHeader(header)));
  return headers.map((header) =>
    hasAges && BIRTH_DOSE_PATTERN.test(normalizeHeader(header)) ? 'dose' : getHeaderRole(header),
  );
}

/** True for the headers of a sheet with one date column per dose: "Dose 2", "Date 3", "Booster". */
export function isPerDoseHeader(header: string): boolean {
  const key = normalizeHeader(header);
  return /\d/.test(key) || DOSE_PATTERN.test(key) || BIRTH_DOSE_PATTERN.test(key);
}
