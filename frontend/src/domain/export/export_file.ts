import { validate as isUuid } from 'uuid';
import * as v from 'valibot';

import { isCalendarDate } from '@/domain/dates/calendar_date';
import {
  BYTES_PER_MEGABYTE,
  checkFileSize,
  decodeFileText,
  parseJson,
} from '@/domain/import/file_text';
import { ImportError } from '@/domain/import/import_error';
import { RECORD_SCHEMAS } from '@/domain/records/record_schemas';

const EXPORT_FORMAT = 'dosekin-export';
/** Raise it, and convert older files in `readExportFile`, when they would fail a record schema. */
const EXPORT_VERSION = 1;
/** Above the limit for other imports, because an export can hold photos. */
export const EXPORT_FILE_BYTE_LIMIT = 50 * BYTES_PER_MEGABYTE;

const formatSchema = v.object({ format: v.literal(EXPORT_FORMAT) });
const versionSchema = v.object({ version: v.number() });

const photoSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  base64: v.string(),
  /** The doses that show this photo although their `attachmentId` is not its id. */
  linkedDoseIds: v.optional(v.array(v.string())),
});

const exportFileSchema = v.object({
  ...formatSchema.entries,
  version: v.literal(EXPORT_VERSION),
  exportedOn: v.pipe(v.string(), v.isoDate()),
  family: v.pick(RECORD_SCHEMAS.family, ['id', 'name', 'country']),
  records: v.object({
    profile: v.array(RECORD_SCHEMAS.profile),
    dose: v.array(RECORD_SCHEMAS.dose),
    skip: v.array(RECORD_SCHEMAS.skip),
    reaction: v.array(RECORD_SCHEMAS.reaction),
    countryChange: v.array(RECORD_SCHEMAS.countryChange),
    pregnancy: v.array(RECORD_SCHEMAS.pregnancy),
    appointment: v.array(RECORD_SCHEMAS.appointment),
    travelPlan: v.array(RECORD_SCHEMAS.travelPlan),
  }),
  photos: v.array(photoSchema),
});

export type ExportFile = v.InferOutput<typeof exportFileSchema>;
export type ExportedRecords = ExportFile['records'];
export type ExportedPhoto = v.InferOutput<typeof photoSchema>;
type ExportContent = Omit<ExportFile, 'format' | 'version'>;

export function isExportFile(json: unknown): boolean {
  return v.is(formatSchema, json);
}

export function writeExportFile({ exportedOn, family, records, photos }: ExportContent): string {
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedOn,
    family: { id: family.id, name: family.name, country: family.country },
    records,
    photos,
  };
  return JSON.stringify(file);
}

/** Returns the validated content of an export, or throws an `ImportError`. */
export function readExportFile(bytes: Uint8Array): ExportFile {
  checkFileSize(bytes.length, EXPORT_FILE_BYTE_LIMIT);
  const text = decodeFileText(bytes);
  const json = parseJson(text, text.trimStart().startsWith('{') ? 'damaged_file' : 'not_an_export');
  if (!isExportFile(json)) {
    throw new ImportError('not_an_export');
  }
  if (v.is(versionSchema, json) && json.version > EXPORT_VERSION) {
    throw new ImportError('newer_export');
  }
  const result = v.safeParse(exportFileSchema, json, { abortEarly: true });
  const checks = [hasValidIds, hasValidReferences, hasExistingDates];
  if (!result.success || !checks.every((check) => check(result.output))) {
    throw new ImportError('invalid_export');
  }
  return result.output;
}

function hasValidIds({ records, photos }: ExportFile): boolean {
  const ids = [...Object.values(records).flat(), ...photos].map(({ id }) => id);
  const attachmentIds = records.dose.flatMap(({ attachmentId }) => attachmentId ?? []);
  return new Set(ids).size === ids.length && [...ids, ...attachmentIds].every(isUuid);
}

/** The record schemas check only a date's form, which 30 February has too. */
function hasExistingDates({ records }: ExportFile): boolean {
  const dates = [
    ...records.profile.flatMap(({ birthDate, diedOn }) => [birthDate, diedOn]),
    ...records.dose.flatMap(({ dateGiven, validUntil }) => [dateGiven, validUntil]),
    ...records.appointment.map(({ date }) => date),
    ...records.pregnancy.flatMap(({ dueDate, endedOn }) => [dueDate, endedOn]),
    ...records.countryChange.map(({ changedOn }) => changedOn),
    ...records.travelPlan.map(({ departure }) => departure),
  ];
  return (
    [...new Set(dates)].every((date) => date === null || isCalendarDate(date)) &&
    records.reaction.every(({ onset }) => !Number.isNaN(Date.parse(onset)))
  );
}

function hasValidReferences({ records, photos }: ExportFile): boolean {
  const { profile, travelPlan, ...profileRecords } = records;
  const profileIds = new Set(profile.map(({ id }) => id));
  const doseIds = new Set(records.dose.map(({ id }) => id));
  const referencedProfileIds = [
    ...[...Object.values(profileRecords).flat(), ...photos].map(({ profileId }) => profileId),
    ...travelPlan.flatMap((plan) => plan.profileIds),
  ];
  const referencedDoseIds = [
    ...records.reaction.map(({ doseId }) => doseId),
    ...photos.flatMap(({ linkedDoseIds = [] }) => linkedDoseIds),
  ];
  return (
    referencedProfileIds.every((id) => profileIds.has(id)) &&
    referencedDoseIds.every((id) => doseIds.has(id))
  );
}
