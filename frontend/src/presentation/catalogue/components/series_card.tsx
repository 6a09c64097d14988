import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SeriesDescription } from '@/domain/schedule/series_description';
import { useFormatter } from '@/i18n/formatter_context';

import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { getSourceName } from '../../schedule/row_explanation';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { describeDoseCount, listSeriesSteps, type SeriesStep } from '../series_text';

const MARKER_SIZE = 28;
const YEAR_LENGTH = 4;

function TimelineStep({ step, isLast }: { step: SeriesStep; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.marker}>
          {step.doseNumber === undefined ? (
            <Icon name="shield-refresh-outline" size={16} />
          ) : (
            <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.3}>
              {step.doseNumber}
            </Text>
          )}
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column isFlexible style={styles.stepText}>
        <Text variant="row">{step.title}</Text>
        {step.detail ? <Text variant="caption">{step.detail}</Text> : null}
      </Column>
    </Row>
  );
}

/** The doses of one series as a timeline, with who it is for and its source. */
export function SeriesCard({ series }: { series: SeriesDescription }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getVaccineName, getOptInText } = useCatalogueNames();
  const { sexes, source, condition } = series;
  const steps = listSeriesSteps(formatter, series);
  return (
    <Card>
      <Text variant="row" weight="semibold" color="heading">
        {describeDoseCount(t, series)}
      </Text>
      <Row isWrapping>
        <Badge label={getVaccineName(series.vaccineId)} />
        {series.isCatchUp && <Badge label={t('catalogue.schedule.lateStart')} tone="catchUp" />}
        {series.isPregnancy && <Badge label={t('schedule.dose.pregnancy')} tone="catchUp" />}
        {!series.isPregnancy && sexes?.length === 1 && (
          <Badge
            label={t(
              sexes.includes('f')
                ? 'catalogue.schedule.girlsAndWomen'
                : 'catalogue.schedule.boysAndMen',
            )}
            tone="neutral"
          />
        )}
        {condition && <Badge label={getOptInText(condition).title} tone="neutral" />}
      </Row>
      <Column style={{ marginTop: SPACING.xs }}>
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
      {source && (
        <Text variant="caption">
          {t('catalogue.schedule.source', {
            name: getSourceName(t, source),
            year: source.date.slice(0, YEAR_LENGTH),
          })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderColor: colors.accent,
    borderWidth: 1,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  stepText: { paddingTop: 3, paddingBottom: SPACING.md },
}));
