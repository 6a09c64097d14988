import * as v from 'valibot';

import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { type SearchOptions, searchVaccines } from '@/domain/catalogue/catalogue_search';
import type { Dataset } from '@/domain/dataset/dataset';
import { isCalendarDate } from '@/domain/dates/calendar_date';
import { PROFILE_KINDS, SEXES, SPECIES } from '@/domain/records/record_schemas';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { validateBirthDate, validateEventDate } from '@/domain/schedule/date_validation';
import type { ScheduleItem } from '@/domain/schedule/schedule_types';

import { createCommandRecords, type DoseFacts } from './command_records';

const calendarDate = v.pipe(
  v.string(),
  v.check(isCalendarDate, ({ input }) => `"${input}" is not an existing date as YYYY-MM-DD`),
);

const requestSchema = v.object({
  id: v.union([v.string(), v.number()]),
  kind: v.picklist(PROFILE_KINDS),
  sex: v.nullish(v.picklist(SEXES), 'unknown'),
  species: v.nullish(v.picklist(SPECIES)),
  country: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/, 'is not an alpha-2 code')),
  birthDate: calendarDate,
  today: calendarDate,
  doses: v.nullish(
    v.array(
      v.object({ vaccine: v.string(), dateGiven: calendarDate, doseNumber: v.nullish(v.number()) }),
    ),
    [],
  ),
});

type PreviewRequest = v.InferOutput<typeof requestSchema>;

type PreviewItem = Pick<
  ScheduleItem,
  'diseaseId' | 'doseNumber' | 'status' | 'category' | 'dueDate' | 'windowEnd' | 'dateGiven'
> & { intervalWarning: boolean };

export type PreviewResult = { id: unknown; items: PreviewItem[] } | { id: unknown; error: string };

function resolveDoses(request: PreviewRequest, dataset: Dataset): DoseFacts[] {
  const { kind, species = null, birthDate, today } = request;
  const catalogue = dataset.getCatalogue();
  const hasOwnVaccines = kind === 'human' || (species !== null && species !== 'other');
  const scope: SearchOptions = hasOwnVaccines
    ? { recipient: { kind, species } }
    : { target: 'veterinary' };
  return request.doses.map(({ vaccine: name, dateGiven, doseNumber }) => {
    const dateError = validateEventDate(dateGiven, { birthDate, diedOn: null }, today);
    if (dateError?.code === 'before_birth') {
      throw new Error(`dateGiven ${dateGiven} is before birthDate ${birthDate}`);
    }
    if (dateError) throw new Error(`dateGiven ${dateGiven} is after today ${today}`);
    const vaccine = findVaccine(catalogue, name) ?? searchVaccines(catalogue, name, scope)[0];
    if (!vaccine) throw new Error(`vaccine "${name}" matches no catalogue entry`);
    return { vaccine, dateGiven, doseNumber: doseNumber ?? undefined };
  });
}

function listPreviewItems(input: unknown, dataset: Dataset): PreviewItem[] {
  const parsed = v.safeParse(requestSchema, input);
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new Error(`${v.getDotPath(issue) ?? 'line'}: ${issue.message}`);
  }
  const { id, kind, sex, species, country, birthDate, today } = parsed.output;
  if (validateBirthDate(birthDate, [], today)) {
    throw new Error(`birthDate ${birthDate} is after today ${today}`);
  }
  const records = createCommandRecords(
    { id: String(id), kind, sex, species: species ?? null, country, birthDate },
    resolveDoses(parsed.output, dataset),
  );
  return computeSchedule(records, dataset, today).items.map((item) => ({
    diseaseId: item.diseaseId,
    doseNumber: item.doseNumber,
    status: item.status,
    category: item.category,
    dueDate: item.dueDate,
    windowEnd: item.windowEnd,
    dateGiven: item.dateGiven,
    intervalWarning: item.warning !== null,
  }));
}

/** Computes the schedule for one line of JSON. A line that is refused gives an `error`. */
export function previewSchedule(line: string, dataset: Dataset): PreviewResult {
  let id: unknown = null;
  try {
    const input: unknown = JSON.parse(line);
    if (v.is(v.object({ id: v.unknown() }), input)) id = input.id;
    return { id, items: listPreviewItems(input, dataset) };
  } catch (error) {
    return { id, error: error instanceof Error ? error.message : String(error) };
  }
}
