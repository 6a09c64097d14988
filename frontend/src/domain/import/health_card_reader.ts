import { Inflate, strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { LIMITS } from '@/domain/records/limits';

import { isFhirResource, readFhirResource } from './fhir_reader';
import { BYTES_PER_MEGABYTE, parseJson } from './file_text';
import { ImportError } from './import_error';
import type { SourceRecord } from './source_record';

/** DEFLATE expands at most 1,032 times, so one step overshoots the limit by about 1 MB at most. */
const INFLATE_STEP_BYTES = 1024;

export const healthCardFileSchema = v.object({ verifiableCredential: v.array(v.string()) });

const payloadSchema = v.object({
  vc: v.object({ credentialSubject: v.object({ fhirBundle: v.unknown() }) }),
});

/** Reads the credentials (compact JWS) of SMART Health Cards. Signatures are not verified. */
export function readHealthCards(credentials: readonly string[]): SourceRecord[] {
  let remainingByteCount: number = LIMITS.importedFileBytes;
  const records = credentials.flatMap((credential) => {
    const payload = inflatePayload(decodePayload(credential), remainingByteCount);
    remainingByteCount -= payload.length;
    return readPayload(payload);
  });
  if (records.length === 0) {
    throw new ImportError('card_without_vaccinations');
  }
  return records;
}

function decodePayload(credential: string): Uint8Array {
  const [, payload, signature] = credential.split('.');
  if (!payload || !signature) {
    throw new ImportError('damaged_card');
  }
  try {
    return strToU8(atob(payload.replaceAll('-', '+').replaceAll('_', '/')), true);
  } catch {
    throw new ImportError('damaged_card');
  }
}

function inflatePayload(compressed: Uint8Array, maximumByteCount: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  for (let start = 0; start < compressed.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    try {
      inflater.push(compressed.subarray(start, end), end >= compressed.length);
    } catch {
      throw new ImportError('damaged_card');
    }
    if (byteCount > maximumByteCount) {
      const limit = LIMITS.importedFileBytes / BYTES_PER_MEGABYTE;
      throw new ImportError('card_too_large', { limit });
    }
  }
  return concatenateChunks(chunks, byteCount);
}

function concatenateChunks(chunks: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function readPayload(bytes: Uint8Array): SourceRecord[] {
  const payload = parseJson(strFromU8(bytes), 'damaged_card');
  const bundle = v.is(payloadSchema, payload) && payload.vc.credentialSubject.fhirBundle;
  if (!isFhirResource(bundle)) {
    throw new ImportError('damaged_card');
  }
  return readFhirResource(bundle);
}
