import type { CodeSystem } from '@/domain/catalogue/catalogue_model';

/** The URIs of each code system in `Coding.system`. The export writes the first one. */
export const FHIR_SYSTEM_URIS: Record<CodeSystem, readonly [string, ...string[]]> = {
  nuva: ['urn:oid:1.3.6.1.4.1.48601.1.1.1', 'http://ivci.org/NUVA'],
  cvx: ['http://hl7.org/fhir/sid/cvx', 'urn:oid:2.16.840.1.113883.12.292'],
  snomedCt: ['http://snomed.info/sct', 'urn:oid:2.16.840.1.113883.6.96'],
  atc: ['http://www.whocc.no/atc', 'urn:oid:2.16.840.1.113883.6.73'],
};

/** The codes of these systems are the catalogue's ids. */
export const VACCINE_SYSTEM_URI = 'urn:dosekin:vaccine';
export const DISEASE_SYSTEM_URI = 'urn:dosekin:disease';
