import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceAdapters } from '@/adapters/adapters';
import { Formatter } from '@/i18n/formatter';
import { selectLanguage } from '@/i18n/languages';
import { createReminderTexts } from '@/presentation/reminders/reminder_texts';
import { ReminderReconciler } from '@/store/reminders/reminder_reconciler';
import type { ReminderTexts } from '@/store/reminders/reminder_renderer';
import type { Services } from '@/store/services';

export function createReminderReconciler(
  adapters: ServiceAdapters,
  services: Services,
): ReminderReconciler {
  const { localization } = adapters;
  let cached: { inputs: unknown[]; texts: ReminderTexts } | undefined;

  function getTexts(): ReminderTexts {
    const preferredLanguage = services.preferences.store.getState().language;
    const language = selectLanguage([preferredLanguage, ...localization.getLanguageTags()]);
    const regionCode = localization.getRegionCode();
    const catalogue = services.dataset.store.getState().dataset.getCatalogue();
    const inputs = [language, regionCode, catalogue];
    if (!cached || !shallow(cached.inputs, inputs)) {
      const texts = createReminderTexts(new Formatter(language, regionCode), catalogue);
      cached = { inputs, texts };
    }
    return cached.texts;
  }

  return new ReminderReconciler(adapters, services, getTexts);
}

/** The background task. It refills before the sync too, since the system may end it early. */
export async function refreshReminders(
  adapters: ServiceAdapters,
  services: Services,
): Promise<void> {
  const reconciler = createReminderReconciler(adapters, services);
  await services.start();
  await reconciler.reconcile();
  await services.sync.syncNow();
  await reconciler.reconcile();
}
