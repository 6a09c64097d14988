import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HistoryEvent } from '@/domain/records/history';
import type { Profile } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';

import { IconCircle } from '../../components/icon';
import { StatusRow } from '../../components/status_row';
import { describeSymptoms, SEVERITY_TONES } from '../../dose/reaction_description';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useCountryName } from '../../hooks/use_country_name';
import { describeDoseNumber, describeWarningBadge } from '../../schedule/row_description';

const ICON_SIZE = 30;

interface HistoryEventRowProps {
  event: HistoryEvent;
  profile: Profile;
  schedule: Schedule;
}

export function HistoryEventRow({ event, profile, schedule }: HistoryEventRowProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const names = useCatalogueNames();
  const getCountryName = useCountryName();
  const timing = {
    status: formatter.formatDate(event.date, 'short'),
    statusDetail: formatter.formatAgeAtEvent(profile.birthDate, event.date),
  };

  if (event.type === 'countryChange') {
    const { fromCountry, toCountry } = event.countryChange;
    return (
      <StatusRow
        {...timing}
        tone="upcoming"
        leading={<IconCircle name="earth" size={ICON_SIZE} />}
        title={t('history.countryChange', { country: getCountryName(toCountry) })}
        subtitle={t('history.previousCountry', { country: getCountryName(fromCountry) })}
      />
    );
  }

  const { dose } = event;
  const openDose = (): void =>
    navigation.navigate('DoseDetail', { profileId: profile.id, doseId: dose.id });

  if (event.type === 'reaction') {
    const { severity } = event.reaction;
    const cause = t('history.afterVaccine', { vaccine: names.getDoseName(dose) });
    return (
      <StatusRow
        {...timing}
        tone={SEVERITY_TONES[severity]}
        leading={<IconCircle name="thermometer" tone={SEVERITY_TONES[severity]} size={ICON_SIZE} />}
        title={t(`dose.reaction.titles.${severity}`)}
        subtitle={joinDetails([cause, describeSymptoms(t, event.reaction)])}
        onPress={openDose}
      />
    );
  }

  const warning = schedule.doseEvaluations.get(dose.id)?.warning;

  return (
    <StatusRow
      {...timing}
      tone="completed"
      leading={<IconCircle name="needle" tone="completed" size={ICON_SIZE} />}
      title={names.getDoseName(dose)}
      subtitle={describeDoseNumber(t, dose.doseNumber)}
      badges={warning ? [describeWarningBadge(t, warning)] : []}
      onPress={openDose}
    />
  );
}
