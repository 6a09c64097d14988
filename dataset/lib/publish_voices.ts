import * as v from 'valibot';

import { voiceEntriesSchema } from '@/domain/voices/voice_entries';

import { type PublishTarget, sendUpload } from './publishing';

/** Replaces the server's entries, after the validation that the app applies to a download. */
export async function publishVoices(entries: unknown, target: PublishTarget): Promise<void> {
  const result = v.safeParse(voiceEntriesSchema, entries);
  if (!result.success) {
    throw new Error(`Invalid Voices entries:\n${v.summarize(result.issues)}`);
  }
  const body = new Blob([JSON.stringify(result.output)], { type: 'application/json' });
  await sendUpload({ method: 'PUT', path: '/voices', body }, target);
}
