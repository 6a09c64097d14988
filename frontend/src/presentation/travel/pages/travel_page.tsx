import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { createId } from '@/domain/records/record_ids';
import type { Profile, TravelPlan } from '@/domain/records/record_types';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfiles, useTravelPlans } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import type { PageProps } from '../../navigation/route_types';
import { TripBody } from '../components/trip_body';
import { type TripForm, type TripValues, useTripForm } from '../hooks/use_trip_form';

interface TripEditorProps {
  /** Absent for a new trip. */
  plan?: TravelPlan;
  initialValues: TripValues;
  onBeforeDelete: () => void;
}

/** A new trip is for `profileId`, or else for every person in the family. */
function getInitialValues(profiles: Profile[], plan?: TravelPlan, profileId?: string): TripValues {
  const isTraveller = ({ id, kind, diedOn }: Profile): boolean => {
    if (plan) return plan.profileIds.includes(id);
    return profileId ? id === profileId : kind === 'human' && diedOn === null;
  };
  return {
    profileIds: profiles.filter(isTraveller).map(({ id }) => id),
    countries: plan?.countries ?? [],
    departure: plan?.departure ?? '',
    conditions: plan?.conditions ?? [],
  };
}

interface TripFooterProps {
  form: TripForm;
  isNew: boolean;
  isSaving: boolean;
}

/** The trip's card has no room for errors, so the first one stands above the save button. */
function TripFooter({ form, isNew, isSaving }: TripFooterProps): ReactElement {
  const { t } = useTranslation();
  const [error] = form.submitCount > 0 ? Object.values(form.errors).flat() : [];
  return (
    <>
      {error && <Banner variant="error" message={error} />}
      <Button
        icon={isNew ? 'bell-outline' : 'check'}
        label={t(isNew ? 'travel.trip.save' : 'travel.trip.saveChanges')}
        isLoading={isSaving}
        onPress={form.submitForm}
      />
    </>
  );
}

function TripEditor({ plan, initialValues, onBeforeDelete }: TripEditorProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { clock } = useAdapters();
  const canEdit = useCanEdit();
  const { runAction, isRunning } = useActionRunner();
  const [isDeleting, setIsDeleting] = useState(false);
  const isReadOnly = plan !== undefined && !canEdit;

  const form = useTripForm({ initialValues, isReadOnly, onSubmit: saveTrip });
  const { discardDialog, closePage } = useDiscardGuard(form.dirty && canEdit);

  function saveTrip(values: TripValues): Promise<void> {
    return runAction(async () => {
      const id = plan?.id ?? createId();
      const createdAt = plan?.createdAt ?? new Date(clock.now()).toISOString();
      await services.records.save({ travelPlan: [{ ...values, id, createdAt }] });
      closePage(t('travel.trip.saved'));
    });
  }

  async function deleteTrip(planId: string): Promise<void> {
    onBeforeDelete();
    await services.records.delete('travelPlan', planId);
    closePage(t('travel.trip.deleted'));
  }

  const deleteAction = {
    label: t('travel.trip.delete'),
    icon: 'trash-can-outline',
    onPress: () => setIsDeleting(true),
  } as const;

  return (
    <Screen
      title={t('travel.title')}
      action={plan && canEdit ? deleteAction : undefined}
      footer={
        canEdit &&
        (!plan || form.dirty) && <TripFooter form={form} isNew={!plan} isSaving={isRunning} />
      }
    >
      {!canEdit && <Banner icon="eye-outline" message={t('travel.trip.viewOnly')} />}
      <TripBody form={form} isReadOnly={isReadOnly} />
      {discardDialog}
      {plan && isDeleting && (
        <ActionDialog
          isDestructive
          icon="trash-can-outline"
          title={t('travel.trip.deleteTitle')}
          message={t('travel.trip.deleteMessage')}
          confirmLabel={t('common.delete')}
          action={() => deleteTrip(plan.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function TravelPage({ route }: PageProps<'Travel'>): ReactElement {
  const { t } = useTranslation();
  const { planId, profileId } = route.params;
  const profiles = useProfiles().map(({ profile }) => profile);
  // A trip that is deleted here stays on screen while the page closes.
  const [deletedPlan, setDeletedPlan] = useState<TravelPlan>();
  const plan = useTravelPlans().find(({ id }) => id === planId) ?? deletedPlan;
  if (planId && !plan) return <NotFoundScreen title={t('travel.title')} />;
  return (
    <TripEditor
      plan={plan}
      initialValues={getInitialValues(profiles, plan, profileId)}
      onBeforeDelete={() => setDeletedPlan(plan)}
    />
  );
}
