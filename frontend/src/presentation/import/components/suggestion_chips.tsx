import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { LabelledAction } from '../../components/banner';
import { Chip } from '../../components/chip';
import { SPACING } from '../../theme/metrics';

export interface Suggestion extends LabelledAction {
  key: string;
}

/** One scrolling line of answers. A tap leaves the keyboard open. */
export function SuggestionChips({
  suggestions,
}: {
  suggestions: readonly Suggestion[];
}): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ key, label, onPress }) => (
        <Chip key={key} label={label} onPress={onPress} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the editor's padding to the edges of its card.
  scroller: { marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
