import * as v from 'valibot';

export const VOICE_CATEGORIES = ['doctor', 'blogger', 'media'] as const;

const voiceEntrySchema = v.object({
  id: v.string(),
  name: v.string(),
  category: v.picklist(VOICE_CATEGORIES),
  /** Text by language code. */
  summary: v.objectWithRest({ en: v.string() }, v.string()),
  url: v.pipe(v.string(), v.startsWith('https://')),
  /** The languages of the publication. */
  languages: v.optional(v.array(v.string())),
});

export const voiceEntriesSchema = v.array(voiceEntrySchema);

export type VoiceEntry = v.InferOutput<typeof voiceEntrySchema>;
export type VoiceFilter = VoiceEntry['category'] | 'all';

/** Returns the entries that match `filter`: those written in `language` first, else in order. */
export function selectVoices(
  entries: readonly VoiceEntry[],
  filter: VoiceFilter,
  language: string,
): VoiceEntry[] {
  const getRank = ({ languages }: VoiceEntry) => (languages?.includes(language) ? 0 : 1);
  return entries
    .filter(({ category }) => filter === 'all' || category === filter)
    .sort((first, second) => getRank(first) - getRank(second));
}
