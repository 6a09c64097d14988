import { selectVoices } from '@/domain/voices/voice_entries';
import { buildVoiceEntry } from '@test/builders/voice_builder';

const DOCTOR = buildVoiceEntry();
const SWISS_MEDIA = buildVoiceEntry({ id: 'swiss', category: 'media', languages: ['fr', 'de'] });
const BLOGGER = buildVoiceEntry({ id: 'blogger', category: 'blogger', languages: undefined });
const ENTRIES = [DOCTOR, SWISS_MEDIA, BLOGGER];

it('keeps only the entries of the chosen category', () => {
  expect(selectVoices(ENTRIES, 'media', 'en')).toEqual([SWISS_MEDIA]);
});

it("puts entries in the reader's language first and keeps the order of the rest", () => {
  expect(selectVoices(ENTRIES, 'all', 'de')).toEqual([SWISS_MEDIA, DOCTOR, BLOGGER]);
});
