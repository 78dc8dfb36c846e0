import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useRotaryScroll } from './rotaryHooks';
import { ClockBackdrop, getContentTop } from './Screen';
import { ScrollIndicator } from './ScrollIndicator';

/** Centers content below the clock, and scrolls when large text makes it overflow. */
export function CenteredScrollView({ children }: { children: ReactNode }): ReactElement {
  const { screen } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const currentOffset = useRef(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [maxOffset, setMaxOffset] = useState(0);

  useRotaryScroll({
    maxOffset,
    getOffset: () => currentOffset.current,
    scrollTo: (y) => scrollViewRef.current?.scrollTo({ y }),
  });

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[
          styles.content,
          { minHeight: screen.height, paddingTop: getContentTop(screen) },
        ]}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={(_width, height) => setMaxOffset(height - screen.height)}
        onScroll={({ nativeEvent }) => {
          currentOffset.current = nativeEvent.contentOffset.y;
          scrollOffset.setValue(nativeEvent.contentOffset.y);
        }}
      >
        {children}
      </ScrollView>
      <ClockBackdrop />
      <ScrollIndicator scrollOffset={scrollOffset} maxOffset={maxOffset} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 16 },
});
