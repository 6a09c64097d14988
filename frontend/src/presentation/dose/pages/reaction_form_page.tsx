import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { createId } from '@/domain/records/record_ids';
import type { Dose, Profile, Reaction } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { DeleteRecordButton } from '../../components/delete_record_button';
import { FormScreen } from '../../components/form_screen';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { usePageForm } from '../../forms/use_page_form';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { ReactionFields } from '../components/reaction_fields';
import {
  convertReactionValues,
  createReactionSchema,
  getReactionValues,
} from '../reaction_form_values';

export function ReactionFormPage({ route }: PageProps<'ReactionForm'>): ReactElement {
  const { profileId, doseId, reactionId } = route.params;
  const { t } = useTranslation();
  const records = useProfileRecords(profileId);
  const dose = records?.doses.find(({ id }) => id === doseId);
  const reaction = records?.reactions.find(({ id }) => id === reactionId);
  const title = t(reactionId ? 'dose.reaction.edit' : 'dose.reaction.add');
  return records && dose ? (
    <ReactionForm title={title} profile={records.profile} dose={dose} reaction={reaction} />
  ) : (
    <NotFoundScreen title={title} />
  );
}

interface ReactionFormProps {
  title: string;
  profile: Profile;
  dose: Dose;
  reaction: Reaction | undefined;
}

function ReactionForm({ title, profile, dose, reaction }: ReactionFormProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useAdapters();
  const services = useServices();
  const { getDoseName } = useCatalogueNames();
  const [id] = useState(() => reaction?.id ?? createId());
  const initialValues = getReactionValues(profile, dose, reaction, clock);
  const form = usePageForm({
    initialValues,
    storedValues: reaction && initialValues,
    validationSchema: createReactionSchema(formatter, profile, dose, clock),
    async onSave(values, { closePage }) {
      const fields = convertReactionValues(values, clock.getTimeZone());
      await services.records.save({
        reaction: [{ ...fields, id, profileId: profile.id, doseId: dose.id }],
      });
      closePage(t('dose.reaction.saved'));
    },
  });

  async function deleteReaction(): Promise<void> {
    await services.records.delete('reaction', id);
    form.closePage();
  }

  return (
    <FormScreen title={title} form={form} saveLabel={t('dose.reaction.save')}>
      <ProfileHeading
        profile={profile}
        subtitle={joinDetails([getDoseName(dose), formatter.formatDate(dose.dateGiven)])}
      />
      <ReactionFields form={form} profile={profile} dose={dose} />
      {reaction && (
        <DeleteRecordButton
          label={t('dose.reaction.delete')}
          dialogTitle={t('dose.reaction.deleteTitle')}
          dialogMessage={t('dose.reaction.deleteMessage')}
          onDelete={deleteReaction}
        />
      )}
    </FormScreen>
  );
}
