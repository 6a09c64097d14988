import type { VoiceEntry } from '@/domain/voices/voice_entries';

export function buildVoiceEntry(overrides: Partial<VoiceEntry> = {}): VoiceEntry {
  return {
    id: 'example_doctor',
    name: 'Example Doctor',
    category: 'doctor',
    summary: { en: 'Answers questions.' },
    url: 'https://doctor.test/blog',
    languages: ['en'],
    ...overrides,
  };
}
