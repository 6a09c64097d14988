import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { writeFhirBundle } from '@/domain/export/fhir_writer';
import type { ProfileRecords } from '@/domain/records/record_types';
import { Formatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/languages';
import { useTravelPlans } from '@/store/hooks/record_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';
import { renderCardHtml } from '../card/card_html';

interface CardSharing {
  sharePdf: (language: Language) => void;
  shareFhir: () => void;
  isSharing: boolean;
}

/** Writes a profile's card to a file and shares it. A failure is shown in a toast. */
export function useCardSharing(records: ProfileRecords, onShared: () => void): CardSharing {
  const { profile } = records;
  const { t } = useTranslation();
  const { exportCache, sharing, localization } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const dataset = useDataset();
  const today = useToday();
  const { schedule } = useServices().schedules.getProfileSchedule(records, useTravelPlans());
  const title = t('export.share.title');

  async function sharePdf(language: Language): Promise<void> {
    const formatter = new Formatter(language, localization.getRegionCode());
    const fileName = `${formatter.t('export.card.title')} - ${profile.name}.pdf`;
    const uri = await exportCache.writePdf(
      fileName,
      renderCardHtml(records, schedule, { dataset, today, formatter }),
    );
    await sharing.shareFile({ uri, mimeType: 'application/pdf', title });
    onShared();
  }

  async function shareFhir(): Promise<void> {
    const bundle = writeFhirBundle(records, dataset.getCatalogue());
    const uri = await exportCache.writeText(`FHIR - ${profile.name}.json`, bundle);
    await sharing.shareFile({ uri, mimeType: 'application/json', title });
    onShared();
  }

  return {
    sharePdf: (language) => void runAction(() => sharePdf(language)),
    shareFhir: () => void runAction(shareFhir),
    isSharing: isRunning,
  };
}
