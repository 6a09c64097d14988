import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Column, Row } from './stack';

/** The widths that the fields need, in points at the default text size. */
const FIELD_WIDTH = 156;
const SHORT_FIELD_WIDTH = 120;

interface FieldPairProps {
  children: [ReactElement, ReactElement];
  /** True if the second field holds only a number or a time. */
  isSecondShort?: boolean;
}

/** Two fields side by side, or stacked where the window or the text size leaves no room. */
export function FieldPair({ children, isSecondShort }: FieldPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widths = [FIELD_WIDTH, isSecondShort ? SHORT_FIELD_WIDTH : FIELD_WIDTH];
  return (
    <Row isWrapping style={styles.pair}>
      {widths.map((width, index) => (
        <Column
          key={index}
          style={{ flexGrow: width, flexShrink: 1, flexBasis: width * fontScale }}
        >
          {children[index]}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start', rowGap: SPACING.md } });
