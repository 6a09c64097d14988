import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useServices } from '@/store/services_context';

import { Screen, useRefreshControl } from '../../components/screen';
import { Text } from '../../components/text';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';

interface ListScreenProps<Item> {
  title: string;
  /** Shown above the items, like `footer` only if there are any. */
  introduction: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  footer?: ReactNode;
}

/** A page that lists synced records as cards. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { title, introduction, items, getKey, renderItem, emptyState, footer } = props;
  const services = useServices();
  const refreshControl = useRefreshControl(() => services.sync.syncNow());
  const hasItems = items.length > 0;
  return (
    <Screen title={title} isScrollable={false} footer={hasItems && footer}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={hasItems ? <Text variant="secondary">{introduction}</Text> : null}
        ListEmptyComponent={emptyState}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: PAGE_MARGIN },
});
