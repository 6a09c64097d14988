import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAdultOn } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { findSkip } from '@/domain/records/reported_skips';
import type { PastVaccine } from '@/domain/schedule/past_vaccines';
import { groupBy } from '@/domain/utils/group_by';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { EmptyState } from '../../components/empty_state';
import { ChoiceRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import type { PastVaccineSelection } from '../past_vaccine_records';
import { PastVaccineRow } from './past_vaccine_row';

interface ChecklistProps {
  records: ProfileRecords;
  vaccines: readonly PastVaccine[];
  selection: PastVaccineSelection;
  onChange: (selection: PastVaccineSelection) => void;
}

/** Lists the unrecorded childhood doses that entered the programme after the profile's cohort. */
function listLaterAdditions(
  vaccines: readonly PastVaccine[],
  { birthDate }: Profile,
): PastVaccine[] {
  const offeredDiseaseIds = vaccines.flatMap(({ wasOffered, diseaseIds }) =>
    wasOffered ? diseaseIds : [],
  );
  return vaccines.filter(({ dueDate, diseaseIds, isBooster, wasOffered, isRecorded }) => {
    const isChildhoodDose = !isAdultOn(birthDate, dueDate);
    const continuesOfferedSeries =
      isBooster && diseaseIds.some((id) => offeredDiseaseIds.includes(id));
    return isChildhoodDose && !continuesOfferedSeries && !wasOffered && !isRecorded;
  });
}

/** Checks or clears each vaccine that the cohort was offered, unless skipped. Entered dates are kept. */
function SelectAllRow(props: ChecklistProps): ReactElement | null {
  const { records, vaccines, selection, onChange } = props;
  const { profile } = records;
  const { t } = useTranslation();
  const isAdult = isAdultOn(profile.birthDate, useToday());
  const offeredKeys = vaccines
    .filter(({ wasOffered, isRecorded }) => wasOffered && !isRecorded)
    .filter(({ targets }) => !targets.every((target) => findSkip(records, target)))
    .map(({ key }) => key);
  if (offeredKeys.length === 0) return null;

  const isChecked = offeredKeys.every((key) => selection.has(key));
  const isPet = profile.kind === 'pet';
  const humanLabelKey = isAdult ? 'adult' : 'child';

  function toggleAll(): void {
    const entries = isChecked
      ? [...selection].filter(([key, dateGiven]) => dateGiven || !offeredKeys.includes(key))
      : [...offeredKeys.map((key) => [key, null] as const), ...selection];
    onChange(new Map(entries));
  }

  return (
    <CardList>
      <ChoiceRow
        role="checkbox"
        icon="check-all"
        title={t(`profile.pastVaccines.all.${isPet ? 'pet' : humanLabelKey}`)}
        subtitle={t(isPet ? 'profile.pastVaccines.petAllHint' : 'profile.pastVaccines.allHint')}
        isChecked={isChecked}
        onPress={toggleAll}
      />
    </CardList>
  );
}

export function PastVaccineChecklist(props: ChecklistProps): ReactElement {
  const { records, vaccines, selection, onChange } = props;
  const { profile } = records;
  const formatter = useFormatter();
  const { t } = formatter;
  const [isExpanded, setIsExpanded] = useState(false);
  const laterAdditions = listLaterAdditions(vaccines, profile);
  const visibleVaccines = vaccines.filter(
    (vaccine) => isExpanded || selection.has(vaccine.key) || !laterAdditions.includes(vaccine),
  );
  const vaccinesByAge = groupBy(visibleVaccines, ({ dueDate }) =>
    formatter.formatAgeAtEvent(profile.birthDate, dueDate),
  );

  function changeVaccine(key: string, dateGiven: CalendarDate | null | undefined): void {
    const otherEntries = [...selection].filter(([otherKey]) => otherKey !== key);
    onChange(new Map(dateGiven === undefined ? otherEntries : [...otherEntries, [key, dateGiven]]));
  }

  if (vaccines.length === 0) {
    return (
      <EmptyState
        illustration="playlist-check"
        title={t('profile.pastVaccines.emptyTitle')}
        message={t('profile.pastVaccines.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SelectAllRow {...props} />
      {[...vaccinesByAge].map(([age, ageVaccines]) => (
        <Column key={age} gap="xs">
          <SectionHeader title={age} />
          <CardList>
            {ageVaccines.map((vaccine) => (
              <PastVaccineRow
                key={vaccine.key}
                vaccine={vaccine}
                lifespan={profile}
                isLaterAddition={laterAdditions.includes(vaccine)}
                dateGiven={selection.get(vaccine.key)}
                onChange={(dateGiven) => changeVaccine(vaccine.key, dateGiven)}
              />
            ))}
          </CardList>
        </Column>
      ))}
      {visibleVaccines.length < vaccines.length && (
        <Button
          variant="link"
          icon="plus"
          label={t('profile.pastVaccines.showLaterAdditions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
