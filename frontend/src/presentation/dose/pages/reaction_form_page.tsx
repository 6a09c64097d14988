import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { createId } from '@/domain/records/record_ids';
import type { Dose, Profile, Reaction } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { DeleteRecordButton } from '../../components/delete_record_button';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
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
  const { runAction, isRunning } = useActionRunner();
  const [id] = useState(() => reaction?.id ?? createId());

  const form = useFormik({
    initialValues: getReactionValues(dose, reaction, clock),
    validationSchema: createReactionSchema(formatter, dose, clock),
    onSubmit: (values): Promise<void> =>
      runAction(async () => {
        const fields = convertReactionValues(values, clock.getTimeZone());
        await services.records.save({
          reaction: [{ ...fields, id, profileId: profile.id, doseId: dose.id }],
        });
        closePage(t('dose.reaction.saved'));
      }),
  });
  const { discardDialog, closePage } = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={title}
      leading="close"
      submitCount={form.submitCount}
      footer={
        <Button
          icon="check"
          label={t('dose.reaction.save')}
          isLoading={isRunning}
          onPress={form.submitForm}
        />
      }
    >
      <ProfileHeading
        profile={profile}
        subtitle={`${getDoseName(dose)} · ${formatter.formatDate(dose.dateGiven)}`}
      />
      <ReactionFields form={form} profile={profile} dose={dose} />
      {reaction && (
        <DeleteRecordButton
          label={t('dose.reaction.delete')}
          dialogTitle={t('dose.reaction.deleteTitle')}
          dialogMessage={t('dose.reaction.deleteMessage')}
          onDelete={() => services.records.delete('reaction', id).then(() => closePage())}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
