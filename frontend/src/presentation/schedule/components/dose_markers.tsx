import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useIsLargeText } from '../../hooks/use_large_text';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import type { DoseMarker } from '../disease_description';

/** Beyond this many, as with yearly vaccines, the earliest markers collapse into a number. */
const MAX_MARKER_COUNT = 7;

const MARKER_STYLES: Record<DoseMarker, { icon: IconName; tone: Tone }> = {
  given: { icon: 'check-circle', tone: 'completed' },
  uncounted: { icon: 'alert-circle', tone: 'warning' },
  overdue: { icon: 'alert-circle-outline', tone: 'overdue' },
  due: { icon: 'clock-outline', tone: 'due' },
  planned: { icon: 'checkbox-blank-circle-outline', tone: 'upcoming' },
  skipped: { icon: 'minus-circle-outline', tone: 'neutral' },
};

export function DoseMarkers({ markers }: { markers: readonly DoseMarker[] }): ReactElement {
  const { tones } = useTheme();
  const maxWidth = useIsLargeText() ? '25%' : '56%';
  const visibleMarkers =
    markers.length > MAX_MARKER_COUNT ? markers.slice(1 - MAX_MARKER_COUNT) : markers;
  const hiddenCount = markers.length - visibleMarkers.length;
  return (
    <Row aria-hidden isWrapping gap="xs" style={[styles.markers, { maxWidth }]}>
      {hiddenCount > 0 && <Text variant="caption">{`${hiddenCount}+`}</Text>}
      {visibleMarkers.map((marker, index) => {
        const { icon, tone } = MARKER_STYLES[marker];
        return <Icon key={index} name={icon} size={20} color={tones[tone].stripe} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  markers: { justifyContent: 'flex-end' },
});
