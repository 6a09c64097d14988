import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { Reminder, ReminderEntry } from '@/domain/reminders/reminder_types';
import { groupBy } from '@/domain/utils/group_by';
import { createCatalogueNames } from '@/i18n/catalogue_names';
import type { Formatter } from '@/i18n/formatter';
import type { ReminderText, ReminderTexts } from '@/store/reminders/reminder_renderer';

import { formatDoseNames } from './dose_names';

/** An adult without records can have a dozen such doses. */
const MAX_NO_RECORD_NAME_COUNT = 3;

const DATED_KINDS = new Set(['upcoming', 'travel', 'certificate', 'appointment']);

/** Doses share a sentence if it would differ in nothing but the vaccine. */
function getSentenceKey({ kind, date, time }: ReminderEntry): string {
  return DATED_KINDS.has(kind) ? `${kind}/${date}/${time}` : kind;
}

export function createReminderTexts(formatter: Formatter, catalogue: Catalogue): ReminderTexts {
  const { t } = formatter;
  const names = createCatalogueNames(catalogue, t);

  function describeEntries(entries: [ReminderEntry, ...ReminderEntry[]]): string {
    const [{ kind, date, time }] = entries;
    const maxCount = kind === 'no_record' ? MAX_NO_RECORD_NAME_COUNT : Infinity;
    return t(`reminders.notification.${kind}`, {
      vaccines: formatDoseNames(t, names, entries, maxCount),
      date: formatter.formatDate(date, 'short'),
      time: time === null ? '' : formatter.formatTime(time),
    });
  }

  function listCautions(key: 'severeReaction' | 'ask_doctor', entries: ReminderEntry[]): string[] {
    if (entries.length === 0) return [];
    return [t(`reminders.notification.${key}`, { vaccines: formatDoseNames(t, names, entries) })];
  }

  /** Cautions come first, because a collapsed notification shows only the start of its body. */
  function describeReminder({ profileName, entries }: Reminder): ReminderText {
    const reactionEntries = entries.filter(({ hasSevereReaction }) => hasSevereReaction);
    const adviceEntries = entries.filter(({ needsMedicalAdvice }) => needsMedicalAdvice);
    const sentences = [
      ...listCautions('severeReaction', reactionEntries),
      ...listCautions('ask_doctor', adviceEntries),
      ...[...groupBy(entries, getSentenceKey).values()].map(describeEntries),
    ];
    return {
      title: t('reminders.notification.title', { name: profileName }),
      body: sentences.join('\n'),
    };
  }

  return {
    channelName: t('reminders.channelName'),
    refillText: { title: t('reminders.refill.title'), body: t('reminders.refill.body') },
    describeReminder,
  };
}
