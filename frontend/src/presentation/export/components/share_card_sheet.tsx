import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { FALLBACK_LANGUAGE, LANGUAGES } from '@/i18n/languages';

import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { Field } from '../../components/field';
import { ListRow } from '../../components/list_row';
import { SegmentedControl } from '../../components/segmented_control';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useCardSharing } from '../hooks/use_card_sharing';

interface ShareCardSheetProps {
  records: ProfileRecords;
  onClose: () => void;
}

/** Shares one profile's card as a PDF, in the app's language or English, or as a FHIR file. */
export function ShareCardSheet({ records, onClose }: ShareCardSheetProps): ReactElement {
  const { profile, doses, skips } = records;
  const { t } = useTranslation();
  const { sharePdf, shareFhir, isSharing } = useCardSharing(records, onClose);
  const appLanguage = useFormatter().language;
  const [language, setLanguage] = useState(appLanguage);

  function describeContent(): string | undefined {
    if (doses.length > 0) return t('export.share.summary', { count: doses.length });
    return skips.length === 0 ? t('export.share.empty') : undefined;
  }

  return (
    <Sheet title={t('export.share.title')} onClose={onClose}>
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
        isLoading={isSharing}
        onPress={() => sharePdf(language)}
      />
      {profile.kind === 'human' && doses.length > 0 && (
        <>
          <Button
            variant="secondary"
            icon="hospital-building"
            label={t('export.share.fhir')}
            onPress={shareFhir}
          />
          <Text variant="caption" align="center">
            {t('export.share.fhirHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
