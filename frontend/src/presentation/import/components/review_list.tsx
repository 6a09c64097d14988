import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ReviewedRow } from '@/domain/import/row_review';

import { Column } from '../../components/stack';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import type { ImportReview } from '../hooks/use_import_review';
import { RowEditor } from './row_editor';
import { RowSummary } from './row_summary';

/** The time that the list gets to lay out a row before it scrolls to it. */
const SCROLL_DELAY_MS = 80;
/** A childhood card fits, so that moving to its next row never waits for virtualisation. */
const INITIAL_ROW_COUNT = 40;
/** The height that an editor and the row before it need. */
const EDITOR_WITH_CONTEXT_HEIGHT = 360;

interface ReviewListProps {
  review: ImportReview;
  header: ReactNode;
  footer: ReactNode;
}

export function ReviewList({ review, header, footer }: ReviewListProps): ReactElement {
  const { reviewedRows, activeRowId, records } = review;
  const list = useRef<FlatList<ReviewedRow>>(null);
  const scrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isShort, setIsShort] = useState(false);
  const [editorHeight, setEditorHeight] = useState(0);
  const activeIndex = reviewedRows.findIndex(({ row }) => row.id === activeRowId);
  const dosesById = new Map(review.doses.map((dose) => [dose.id, dose]));

  // In a short list, as above the keyboard, the editor's fields matter more than its buttons.
  const scheduleScroll = useCallback(
    (index: number) => {
      const position = isShort
        ? { viewPosition: 0, viewOffset: SPACING.xs }
        : { viewPosition: 1, viewOffset: -SPACING.sm };
      clearTimeout(scrollTimer.current);
      scrollTimer.current = setTimeout(
        () => list.current?.scrollToIndex({ index, ...position }),
        SCROLL_DELAY_MS,
      );
    },
    [isShort],
  );

  useEffect(() => {
    if (activeIndex >= 0) scheduleScroll(activeIndex);
    return () => clearTimeout(scrollTimer.current);
  }, [activeIndex, editorHeight, scheduleScroll]);

  return (
    <FlatList
      ref={list}
      data={reviewedRows}
      extraData={activeRowId}
      keyExtractor={({ row }) => row.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setIsShort(nativeEvent.layout.height < EDITOR_WITH_CONTEXT_HEIGHT)
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column gap="sm">{header}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        if (averageItemLength > 0) scheduleScroll(index);
      }}
      renderItem={({ item }) =>
        item.row.id === activeRowId ? (
          <Column onLayout={({ nativeEvent }) => setEditorHeight(nativeEvent.layout.height)}>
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
