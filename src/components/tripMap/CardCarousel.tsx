import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { spacing } from '../../theme';

const SIDE_MARGIN = spacing.xl;
const CARD_GAP = spacing.sm + spacing.xxs;
const SCROLL_SETTLE_MS = 120;
/** Cards further away than this are not rendered, so a scroll to them would pass blank space. */
const MAX_ANIMATED_CARD_COUNT = 2;

interface CardCarouselProps<Item> {
  items: readonly Item[];
  selectedId: string | null;
  /** Called when the user's scroll comes to rest on another card. */
  onSelect: (id: string) => void;
  renderCard: (item: Item) => ReactNode;
}

/** A virtualized row of cards that keeps the selected one in the centre. */
export function CardCarousel<Item extends { id: string }>({
  items,
  selectedId,
  onSelect,
  renderCard,
}: CardCarouselProps<Item>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const interval = useWindowDimensions().width - 2 * SIDE_MARGIN + CARD_GAP;
  const selectedIndex = Math.max(
    0,
    items.findIndex(({ id }) => id === selectedId),
  );
  const [contentWidth, setContentWidth] = useState(0);
  const listRef = useRef<FlatList<Item>>(null);
  const visibleIndexRef = useRef(0);
  const isDraggingRef = useRef(false);

  const selectVisibleCard = useDebouncedCallback(() => {
    const item = items[visibleIndexRef.current];
    if (item && item.id !== selectedId && !isDraggingRef.current) onSelect(item.id);
  }, SCROLL_SETTLE_MS);

  // Also runs when `contentWidth` changes: a list cannot scroll before its content is laid out.
  useEffect(() => {
    const cardDistance = Math.abs(selectedIndex - visibleIndexRef.current);
    selectVisibleCard.cancel();
    listRef.current?.scrollToOffset({
      offset: selectedIndex * interval,
      animated: !isMotionReduced && cardDistance <= MAX_ANIMATED_CARD_COUNT,
    });
  }, [selectedIndex, contentWidth, interval, isMotionReduced, selectVisibleCard]);

  return (
    <FlatList
      ref={listRef}
      testID="map-carousel"
      horizontal
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ width: interval, paddingHorizontal: CARD_GAP / 2 }}>{renderCard(item)}</View>
      )}
      getItemLayout={(_items, index) => ({ index, length: interval, offset: index * interval })}
      onContentSizeChange={setContentWidth}
      initialNumToRender={2}
      windowSize={5}
      snapToInterval={interval}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: SIDE_MARGIN - CARD_GAP / 2,
        paddingTop: spacing.md,
        paddingBottom: spacing.xl,
      }}
      onScroll={({ nativeEvent }) => {
        visibleIndexRef.current = Math.round(nativeEvent.contentOffset.x / interval);
        selectVisibleCard();
      }}
      onScrollBeginDrag={() => {
        isDraggingRef.current = true;
      }}
      onScrollEndDrag={() => {
        isDraggingRef.current = false;
        selectVisibleCard();
      }}
    />
  );
}
