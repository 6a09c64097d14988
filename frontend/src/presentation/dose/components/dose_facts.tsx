import type { ReactElement } from 'react';

import type { Dose, Profile } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useMembers } from '@/store/hooks/family_hooks';

import { CardList } from '../../components/card';
import { DetailRow } from '../../components/list_row';

export function DoseFacts({ profile, dose }: { profile: Profile; dose: Dose }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const author = useMembers().find(({ userId }) => userId === dose.createdBy);
  const age = formatter.formatAgeAtEvent(profile.birthDate, dose.dateGiven);
  const facts = [
    ['dateGiven', joinDetails([formatter.formatDate(dose.dateGiven), age])],
    ['doseNumber', dose.doseNumber === 0 ? t('schedule.dose.birth') : String(dose.doseNumber)],
    ['validUntil', dose.validUntil && formatter.formatDate(dose.validUntil)],
    ['lot', dose.lot],
    ['clinic', dose.clinic],
    ['notes', dose.notes],
    ['source', dose.source !== 'manual' && t(`dose.detail.sources.${dose.source}`)],
    ['loggedBy', author?.displayName ?? t('dose.detail.formerMember')],
  ] as const;
  return (
    <CardList>
      {facts.map(([key, value]) =>
        value ? <DetailRow key={key} label={t(`dose.fields.${key}`)} value={value} /> : null,
      )}
    </CardList>
  );
}
