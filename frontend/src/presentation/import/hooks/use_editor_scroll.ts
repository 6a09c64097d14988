import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

import type { ReviewedRow } from '@/domain/import/row_review';

import { SPACING } from '../../theme/metrics';

/** The time that the list gets to lay out a row before it scrolls to it. */
const SCROLL_DELAY_MS = 80;
/** The height that an editor and the row before it need. */
const EDITOR_WITH_CONTEXT_HEIGHT = 360;

interface EditorScroll {
  listProps: Pick<FlatListProps<ReviewedRow>, 'onLayout' | 'onScrollToIndexFailed'> & {
    ref: RefObject<FlatList<ReviewedRow> | null>;
  };
  /** The `onLayout` of the view around the editor. */
  measureEditor: (event: LayoutChangeEvent) => void;
}

/** Keeps the editor at `activeIndex` in view as it opens or grows. -1 stands for no editor. */
export function useEditorScroll(activeIndex: number): EditorScroll {
  const listRef = useRef<FlatList<ReviewedRow>>(null);
  const scrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isListShort, setIsListShort] = useState(false);
  const [editorHeight, setEditorHeight] = useState(0);

  // In a short list, as above the keyboard, the editor's fields matter more than its buttons.
  const scheduleScroll = useCallback(
    (index: number) => {
      const position = isListShort
        ? { viewPosition: 0, viewOffset: SPACING.xs }
        : { viewPosition: 1, viewOffset: -SPACING.sm };
      clearTimeout(scrollTimer.current);
      scrollTimer.current = setTimeout(
        () => listRef.current?.scrollToIndex({ index, ...position }),
        SCROLL_DELAY_MS,
      );
    },
    [isListShort],
  );

  useEffect(() => {
    if (activeIndex >= 0) scheduleScroll(activeIndex);
    return () => clearTimeout(scrollTimer.current);
  }, [activeIndex, editorHeight, scheduleScroll]);

  return {
    listProps: {
      ref: listRef,
      onLayout: ({ nativeEvent }) =>
        setIsListShort(nativeEvent.layout.height < EDITOR_WITH_CONTEXT_HEIGHT),
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        if (averageItemLength > 0) scheduleScroll(index);
      },
    },
    measureEditor: ({ nativeEvent }) => setEditorHeight(nativeEvent.layout.height),
  };
}
