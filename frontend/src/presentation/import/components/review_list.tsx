import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '../../components/stack';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import { useEditorScroll } from '../hooks/use_editor_scroll';
import type { ImportReview } from '../hooks/use_import_review';
import { RowEditor } from './row_editor';
import { RowSummary } from './row_summary';

/** A childhood card fits, so that moving to its next row never waits for virtualisation. */
const INITIAL_ROW_COUNT = 40;

interface ReviewListProps {
  review: ImportReview;
  header: ReactNode;
  footer: ReactNode;
}

export function ReviewList({ review, header, footer }: ReviewListProps): ReactElement {
  const { reviewedRows, activeRowId, records } = review;
  const activeIndex = reviewedRows.findIndex(({ row }) => row.id === activeRowId);
  const { listProps, measureEditor } = useEditorScroll(activeIndex);
  const dosesById = new Map(review.doses.map((dose) => [dose.id, dose]));

  return (
    <FlatList
      {...listProps}
      data={reviewedRows}
      extraData={activeRowId}
      keyExtractor={({ row }) => row.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column gap="sm">{header}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      renderItem={({ item }) =>
        item.row.id === activeRowId ? (
          <Column onLayout={measureEditor}>
            <RowEditor review={review} reviewedRow={item} />
          </Column>
        ) : (
          <RowSummary
            reviewedRow={item}
            dose={dosesById.get(item.row.id)}
            birthDate={records.profile.birthDate}
            onPress={() => review.activateRow(item.row.id)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
