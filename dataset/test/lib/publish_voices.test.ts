import { VOICE_CATEGORIES } from '@/domain/voices/voice_entries';
import { LANGUAGES } from '@/i18n/languages';
import { buildVoiceEntry } from '@test/builders/voice_builder';

import { publishVoices } from '../../lib/publish_voices';
import entries from '../../voices/voices.json';
import { createTarget } from './publish_target';

it('uploads the entries as JSON', async () => {
  const target = createTarget();

  await publishVoices(entries, target);

  const [request] = target.fetch.mock.calls[0]!;
  expect(`${request.method} ${request.url}`).toBe('PUT https://api.dosekin.test/voices');
  expect(request.headers.get('Content-Type')).toBe('application/json');
  expect(await request.json()).toEqual(entries);
});

it('names the invalid field and uploads nothing', async () => {
  const target = createTarget();
  const insecureEntry = buildVoiceEntry({ url: 'http://doctor.test' });

  await expect(publishVoices([insecureEntry], target)).rejects.toThrow('0.url');
  expect(target.fetch).not.toHaveBeenCalled();
});

describe('voices.json', () => {
  it('has entries of every category', () => {
    expect(new Set(entries.map(({ category }) => category))).toEqual(new Set(VOICE_CATEGORIES));
  });

  it.each(entries)('summarises $id in every language of the app', ({ summary }) => {
    expect(Object.keys(summary)).toEqual(Object.keys(LANGUAGES));
  });
});
