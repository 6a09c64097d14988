import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { writeFhirBundle } from '@/domain/export/fhir_writer';
import type { ProfileRecords } from '@/domain/records/record_types';
import { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';
import { FALLBACK_LANGUAGE, LANGUAGES } from '@/i18n/languages';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { Field } from '../../components/field';
import { ListRow } from '../../components/list_row';
import { SegmentedControl } from '../../components/segmented_control';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useActionRunner } from '../../hooks/use_action_runner';
import { renderCardHtml } from '../card/card_html';

interface ShareCardSheetProps {
  records: ProfileRecords;
  onClose: () => void;
}

/** Shares one profile's card as a PDF, in the app's language or English, or as a FHIR file. */
export function ShareCardSheet({ records, onClose }: ShareCardSheetProps): ReactElement {
  const { profile, doses, skips } = records;
  const { t } = useTranslation();
  const { exportCache, sharing, localization } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const dataset = useDataset();
  const today = useToday();
  const appLanguage = useFormatter().language;
  const [language, setLanguage] = useState(appLanguage);
  const title = t('export.share.title');

  async function sharePdf(): Promise<void> {
    const formatter = new Formatter(language, localization.getRegionCode());
    const fileName = `${formatter.t('export.card.title')} - ${profile.name}.pdf`;
    const uri = await exportCache.writePdf(
      fileName,
      renderCardHtml(records, { dataset, today, formatter }),
    );
    await sharing.shareFile({ uri, mimeType: 'application/pdf', title });
    onClose();
  }

  async function shareFhir(): Promise<void> {
    const bundle = writeFhirBundle(records, dataset.getCatalogue());
    const uri = await exportCache.writeText(`FHIR - ${profile.name}.json`, bundle);
    await sharing.shareFile({ uri, mimeType: 'application/json', title });
    onClose();
  }

  function describeContent(): string | undefined {
    if (doses.length > 0) return t('export.share.summary', { count: doses.length });
    return skips.length === 0 ? t('export.share.empty') : undefined;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        <ListRow
          leading={<Avatar profile={profile} size={44} />}
          title={profile.name}
          subtitle={describeContent()}
        />
      </CardList>
      {appLanguage !== FALLBACK_LANGUAGE && (
        <Field label={t('export.share.language')}>
          <SegmentedControl
            label={t('export.share.language')}
            options={[appLanguage, FALLBACK_LANGUAGE].map((value) => ({
              value,
              label: LANGUAGES[value].nativeName,
            }))}
            value={language}
            onChange={setLanguage}
          />
        </Field>
      )}
      <Button
        icon="file-pdf-box"
        label={t('export.share.pdf')}
        isLoading={isRunning}
        onPress={() => void runAction(sharePdf)}
      />
      {profile.kind === 'human' && doses.length > 0 && (
        <>
          <Button
            variant="secondary"
            icon="hospital-building"
            label={t('export.share.fhir')}
            onPress={() => void runAction(shareFhir)}
          />
          <Text variant="caption" align="center">
            {t('export.share.fhirHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
