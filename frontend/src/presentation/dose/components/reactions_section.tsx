import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { needsUrgentCare } from '@/domain/records/symptoms';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';

import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { StatusRow } from '../../components/status_row';
import { Text } from '../../components/text';
import { describeSymptoms, SEVERITY_TONES } from '../reaction_description';
import { UrgentCareBanner } from './urgent_care_banner';

export function ReactionsSection({
  records,
  dose,
}: {
  records: ProfileRecords;
  dose: Dose;
}): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const reactions = records.reactions
    .filter(({ doseId }) => doseId === dose.id)
    .sort((first, second) => Date.parse(first.onset) - Date.parse(second.onset));

  function openForm(reactionId?: string): void {
    navigation.navigate('ReactionForm', { profileId: dose.profileId, doseId: dose.id, reactionId });
  }

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('dose.detail.reactions')}
        action={
          canEdit ? { label: t('dose.reaction.add'), icon: 'plus', onPress: openForm } : undefined
        }
      />
      {reactions.length === 0 && <Text variant="secondary">{t('dose.detail.noReactions')}</Text>}
      {reactions.some(needsUrgentCare) && <UrgentCareBanner kind={records.profile.kind} />}
      {reactions.map((reaction) => (
        <StatusRow
          key={reaction.id}
          tone={SEVERITY_TONES[reaction.severity]}
          title={t(`dose.reaction.titles.${reaction.severity}`)}
          subtitle={`${describeSymptoms(t, reaction)}\n${formatter.formatInstant(reaction.onset)}`}
          status={
            reaction.durationHours === null
              ? undefined
              : t('dose.reaction.lasted', { count: reaction.durationHours })
          }
          onPress={canEdit ? () => openForm(reaction.id) : undefined}
        />
      ))}
    </Column>
  );
}
