import type { VaccineCode } from '@/domain/catalogue/catalogue_lookup';

/** Whom a file names. Either field is empty if the file does not state it. */
export interface SourcePatient {
  name: string;
  birthDateText: string;
}

/** One vaccination as a file states it, before the catalogue and the date parser have read it. */
export interface SourceRecord {
  patient: SourcePatient;
  /** The names given to the vaccine, such as a type and a brand; none is empty. */
  vaccineTexts: string[];
  codes: VaccineCode[];
  /** Only Dosekin's own FHIR export states the catalogue id and the disease ids. */
  vaccineId: string | null;
  diseaseIds: string[];
  dateText: string;
  doseNumber: number | null;
  lot: string;
  clinic: string;
  notes: string;
  /** False if the file marks the vaccination as not done, entered in error or subpotent. */
  wasGiven: boolean;
  /** A spreadsheet's status that the app cannot read as given or not given. */
  unknownStatus: string | null;
}
