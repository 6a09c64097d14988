import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PetRule } from '@/domain/travel/travel_model';
import { useFormatter } from '@/i18n/formatter_context';

import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';

interface PetRuleListProps {
  label: string;
  rules: readonly PetRule[];
}

export function PetRuleList({ label, rules }: PetRuleListProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Column accessible gap="xs" style={styles.list}>
      <Text variant="caption">{label}</Text>
      {rules.map(({ parameter, duration = 'P0D' }, index) => (
        <Row key={index} style={styles.rule}>
          <Text color="link">•</Text>
          <Column isFlexible>
            <Text>
              {formatter.t(`travel.pet.rule.${parameter}`, {
                duration: formatter.formatDuration(duration),
              })}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm },
  rule: { alignItems: 'flex-start' },
});
