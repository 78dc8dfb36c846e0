import { clamp } from 'es-toolkit';
import { type ComponentRef, type ReactElement, useMemo, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';
import { AppText } from './AppText';
import { computeListLayout, ITEM_GAP, type ListItem, type PositionedItem } from './listLayout';
import { useRotaryScroll } from './rotaryHooks';
import { ScalingItem } from './ScalingItem';
import { ClockBackdrop, Screen } from './Screen';
import { ScrollIndicator } from './ScrollIndicator';

const TITLE_HEIGHT = 24;

interface ListScreenProps {
  title?: string;
  items: readonly ListItem[];
  /** The item that is centered when the screen opens. */
  initialKey?: string;
}

function createTitleItem(title: string): ListItem {
  return {
    key: 'title',
    height: TITLE_HEIGHT,
    renderContent: () => (
      <AppText role="heading" variant="value" isCentered numberOfLines={1}>
        {title}
      </AppText>
    ),
  };
}

/** A virtualized list that scrolls by touch and by crown. */
export function ListScreen({ title, items, initialKey }: ListScreenProps): ReactElement {
  const { services, navigator } = useRuntime();
  const { screen } = services;
  const { positionedItems, padding, maxOffset } = useMemo(
    () => computeListLayout(title ? [createTitleItem(title), ...items] : items, screen),
    [title, items, screen],
  );

  const [initial] = useState(() => {
    const item = positionedItems.find(({ key }) => key === initialKey);
    const centeredOffset = item ? item.top + (item.height - screen.height) / 2 : 0;
    const offset = clamp(navigator.getScrollOffset() ?? centeredOffset, 0, maxOffset);
    const index = positionedItems.findIndex(({ top, height }) => top + height > offset);
    return { offset, index: Math.max(index, 0) };
  });
  const [scrollOffset] = useState(() => new Animated.Value(initial.offset));
  const listRef = useRef<ComponentRef<typeof Animated.FlatList<PositionedItem>>>(null);
  const hasScrolled = useRef(false);

  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => navigator.saveScrollOffset(nativeEvent.contentOffset.y),
      }),
    [navigator, scrollOffset],
  );

  function scrollToOffset(offset: number, animated = true): void {
    hasScrolled.current = true;
    listRef.current?.scrollToOffset({ offset, animated });
  }

  // initialScrollIndex alone would align the item with the top edge, under the clock.
  function applyInitialOffset(): void {
    if (!hasScrolled.current) scrollToOffset(initial.offset, false);
  }

  useRotaryScroll({
    maxOffset,
    getOffset: () => navigator.getScrollOffset() ?? initial.offset,
    scrollTo: scrollToOffset,
  });

  return (
    <Screen>
      <Animated.FlatList
        ref={listRef}
        data={positionedItems}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ScalingItem top={item.top} height={item.height} scrollOffset={scrollOffset}>
              {item.renderContent()}
            </ScalingItem>
          </View>
        )}
        getItemLayout={(_items, index) => {
          const { top = 0, height = 0 } = positionedItems[index] ?? {};
          return { index, offset: top, length: height + ITEM_GAP };
        }}
        initialScrollIndex={initial.index}
        initialNumToRender={7}
        windowSize={7}
        contentOffset={{ x: 0, y: initial.offset }}
        contentContainerStyle={padding}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={applyInitialOffset}
      />
      <ClockBackdrop />
      <ScrollIndicator scrollOffset={scrollOffset} maxOffset={maxOffset} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: ITEM_GAP },
});
