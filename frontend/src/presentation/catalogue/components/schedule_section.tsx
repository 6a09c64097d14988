import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DiseaseSchedule, listDiseaseSchedules } from '@/domain/catalogue/disease_schedules';
import type { Residence } from '@/domain/schedule/rule_selection';
import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ChipGroup } from '../../components/chip';
import { CountryPicker } from '../../components/country_picker';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useCountryName } from '../../hooks/use_country_name';
import { type Audience, getAudienceIcon, getAudienceName } from '../audiences';
import { SeriesCard } from './series_card';

function toResidence(audience: Audience, country: string): Residence {
  if (audience === 'human') return { kind: 'human', species: null, country };
  return { kind: 'pet', species: audience === 'rabbit' ? 'other' : audience, country };
}

/** Late-start series are behind a button, unless there is no other. */
function SeriesList({ schedule }: { schedule: DiseaseSchedule }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const onTimeSeries = schedule.series.filter(({ isCatchUp }) => !isCatchUp);
  const isCollapsed = !isExpanded && onTimeSeries.length > 0;
  const visibleSeries = isCollapsed ? onTimeSeries : schedule.series;
  return (
    <>
      {!schedule.isRoutine && <Banner message={t('catalogue.schedule.none')} />}
      {visibleSeries.map((series) => (
        <SeriesCard key={series.key} series={series} />
      ))}
      {visibleSeries.length < schedule.series.length && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('catalogue.schedule.lateStart')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

interface ScheduleSectionProps {
  diseaseIds: readonly string[];
  audiences: readonly Audience[];
  /** Shown below the doses, if there are any. */
  caption?: string;
}

/** Shows the dose count and intervals in the family's country, or in one that the user picks. */
export function ScheduleSection(props: ScheduleSectionProps): ReactElement {
  const { diseaseIds, audiences, caption } = props;
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const { formatDiseaseList } = useCatalogueNames();
  const [country, setCountry] = useState(useActiveFamily()?.country ?? '');
  const [audience, setAudience] = useState(audiences[0] ?? 'human');
  const [diseaseId, setDiseaseId] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const schedules = listDiseaseSchedules(useDataset(), diseaseIds, toResidence(audience, country));
  const schedule = schedules.find((item) => item.diseaseIds.includes(diseaseId)) ?? schedules[0];
  return (
    <>
      <SectionHeader
        title={t('catalogue.schedule.title')}
        action={{
          label: getCountryName(country),
          icon: 'earth',
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {audiences.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('catalogue.schedule.recipient')}
          options={audiences.map((value) => ({
            value,
            label: getAudienceName(t, value),
            icon: getAudienceIcon(value),
          }))}
          value={audience}
          onChange={setAudience}
        />
      )}
      {schedules.length > 1 && (
        <ChipGroup
          label={t('catalogue.schedule.disease')}
          options={schedules.map((item) => ({
            value: item,
            label: formatDiseaseList(item.diseaseIds),
          }))}
          value={schedule}
          onChange={(item) => setDiseaseId(item?.diseaseIds[0] ?? '')}
        />
      )}
      {schedule && <SeriesList schedule={schedule} />}
      {caption && schedule?.series[0] ? <Text variant="caption">{caption}</Text> : null}
      {isPickerOpen && (
        <CountryPicker
          title={t('common.chooseCountry')}
          selectedCode={country}
          onSelect={setCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
