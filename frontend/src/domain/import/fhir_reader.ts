import * as v from 'valibot';

import type { VaccineCode } from '@/domain/catalogue/catalogue_lookup';
import type { CodeSystem } from '@/domain/catalogue/catalogue_model';

import { DISEASE_SYSTEM_URI, FHIR_SYSTEM_URIS, VACCINE_SYSTEM_URI } from './fhir_systems';
import { ImportError } from './import_error';
import { isNotGivenStatus } from './dose_status';
import type { SourcePatient, SourceRecord } from './source_record';

// A missing or malformed element reads as empty, so that its row is reviewed instead of dropped.
const text = v.fallback(v.pipe(v.union([v.string(), v.number()]), v.transform(String)), '');

function createListSchema<Item extends v.GenericSchema>(item: Item) {
  return v.fallback(v.array(item), []);
}

function createElementSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.fallback(v.optional(v.object(entries)), undefined);
}

const referenceSchema = createElementSchema({ reference: text, display: text });
const conceptSchema = createElementSchema({
  text,
  coding: createListSchema(v.object({ system: text, code: text, display: text })),
});

const patientSchema = v.object({
  id: text,
  birthDate: text,
  name: createListSchema(v.object({ text, family: text, given: createListSchema(text) })),
});

const immunizationSchema = v.object({
  status: text,
  /** A partial, expired or spoilt dose, which does not count. */
  isSubpotent: v.fallback(v.boolean(), false),
  vaccineCode: conceptSchema,
  patient: referenceSchema,
  occurrenceDateTime: text,
  occurrenceString: text,
  lotNumber: text,
  location: referenceSchema,
  performer: createListSchema(v.object({ actor: referenceSchema })),
  note: createListSchema(v.object({ text })),
  protocolApplied: createListSchema(
    v.object({ doseNumberPositiveInt: text, targetDisease: createListSchema(conceptSchema) }),
  ),
});

// A misspelt type makes the bundle damaged. Otherwise its Immunization would be skipped unnoticed.
const resourceSchema = v.looseObject({
  resourceType: v.pipe(v.string(), v.regex(/^[A-Z][a-z][A-Za-z]*$/)),
});
const bundleSchema = v.object({
  entry: v.optional(v.array(v.object({ fullUrl: text, resource: v.optional(resourceSchema) })), []),
});

type Concept = v.InferOutput<typeof conceptSchema>;
type Immunization = v.InferOutput<typeof immunizationSchema>;
type Resource = v.InferOutput<typeof resourceSchema>;

interface Entry {
  fullUrl: string;
  resource: Resource;
}

const TIME_PATTERN = /T\d\d:.*/;
const SYSTEMS_BY_SPECIFICITY: readonly CodeSystem[] = ['nuva', 'cvx', 'snomedCt', 'atc'];

export function isFhirResource(json: unknown): json is Resource {
  return v.is(resourceSchema, json);
}

/** Reads every Immunization of a FHIR R4 Bundle, or a single Immunization. */
export function readFhirResource(root: Resource): SourceRecord[] {
  const entries = flattenBundles(root);
  const patientsByReference = indexPatients(entries);
  return entries
    .filter(({ resource }) => resource.resourceType === 'Immunization')
    .map(({ resource }) => v.parse(immunizationSchema, resource))
    .map((immunization) => readImmunization(immunization, patientsByReference));
}

function flattenBundles(root: Resource): Entry[] {
  const entries: Entry[] = [{ fullUrl: '', resource: root }];
  // The loop also visits the entries that it appends, which covers nested bundles.
  for (const parent of entries) {
    if (parent.resource.resourceType !== 'Bundle') continue;
    const bundle = v.safeParse(bundleSchema, parent.resource);
    if (!bundle.success) {
      throw new ImportError('damaged_file');
    }
    for (const { fullUrl, resource } of bundle.output.entry) {
      if (resource) entries.push({ fullUrl, resource });
    }
  }
  return entries;
}

function indexPatients(entries: readonly Entry[]): Map<string, SourcePatient> {
  const patientsByReference = new Map<string, SourcePatient>();
  for (const { fullUrl, resource } of entries) {
    if (resource.resourceType !== 'Patient') continue;
    const { id, birthDate, name: names } = v.parse(patientSchema, resource);
    const name = names[0] ? names[0].text || [...names[0].given, names[0].family].join(' ') : '';
    const patient = { name: name.trim(), birthDateText: birthDate };
    patientsByReference.set(`Patient/${id}`, patient);
    if (fullUrl) patientsByReference.set(fullUrl, patient);
  }
  return patientsByReference;
}

function resolvePatient(
  { patient }: Immunization,
  patientsByReference: ReadonlyMap<string, SourcePatient>,
): SourcePatient {
  const reference = patient?.reference ?? '';
  const relativeReference = reference.slice(reference.lastIndexOf('Patient/'));
  return (
    patientsByReference.get(reference) ??
    patientsByReference.get(relativeReference) ?? {
      name: patient?.display || reference,
      birthDateText: '',
    }
  );
}

function readImmunization(
  immunization: Immunization,
  patientsByReference: ReadonlyMap<string, SourcePatient>,
): SourceRecord {
  const protocol = immunization.protocolApplied[0];
  return {
    patient: resolvePatient(immunization, patientsByReference),
    vaccineTexts: listConceptTexts(immunization.vaccineCode),
    codes: readVaccineCodes(immunization.vaccineCode),
    vaccineId: listCodes(immunization.vaccineCode, [VACCINE_SYSTEM_URI])[0] ?? null,
    diseaseIds: (protocol?.targetDisease ?? []).flatMap((concept) =>
      listCodes(concept, [DISEASE_SYSTEM_URI]),
    ),
    // The date as written: converting the instant to the device's time zone could change the day.
    dateText:
      immunization.occurrenceDateTime.replace(TIME_PATTERN, '') || immunization.occurrenceString,
    doseNumber: Number(protocol?.doseNumberPositiveInt) || null,
    lot: immunization.lotNumber,
    clinic: immunization.location?.display || (immunization.performer[0]?.actor?.display ?? ''),
    notes: immunization.note.map((note) => note.text).join('\n'),
    wasGiven: !isNotGivenStatus(immunization.status) && !immunization.isSubpotent,
    unknownStatus: null,
  };
}

function listConceptTexts(concept: Concept): string[] {
  const displays = (concept?.coding ?? []).map(({ display }) => display);
  return [concept?.text ?? '', ...displays].filter(Boolean);
}

function listCodes(concept: Concept, systemUris: readonly string[]): string[] {
  return (concept?.coding ?? [])
    .filter(({ system }) => systemUris.includes(system))
    .map(({ code }) => code);
}

/** Returns the codes of the known systems, most specific system first. */
function readVaccineCodes(concept: Concept): VaccineCode[] {
  return SYSTEMS_BY_SPECIFICITY.flatMap((system) =>
    listCodes(concept, FHIR_SYSTEM_URIS[system]).map((code) => ({ system, code })),
  );
}
