import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useCardStyles } from '../../components/card';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';

interface EntryListProps<Entry> extends Pick<
  FlatListProps<Entry>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  entries: readonly Entry[];
  renderRow: (entry: Entry) => ReactElement;
}

/** A virtualised page of vaccines or diseases, each on its own card. */
export function EntryList<Entry extends { id: string }>(
  props: EntryListProps<Entry>,
): ReactElement {
  const { entries, renderRow, ...listProps } = props;
  const { surface, list } = useCardStyles();
  return (
    <FlatList
      {...listProps}
      data={entries}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <View style={[surface, list, styles.card]}>{renderRow(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN },
  card: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
