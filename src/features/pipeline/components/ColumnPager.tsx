import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { ChipBar, type ChipOption } from '@/components/Chips';
import { SPACING } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ColumnPagerProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  renderColumn: (value: Value) => ReactNode;
}

/** Full-width columns, reached by chip or by swipe. Only the selected column and its neighbours are mounted. */
export function ColumnPager<Value extends string>({
  options,
  value,
  onChange,
  renderColumn,
}: ColumnPagerProps<Value>): ReactNode {
  const { width } = useWindowDimensions();
  const selectedIndex = options.findIndex((option) => option.value === value);
  // The neighbours mount after the selected column is on screen.
  const mountDistance = useDeferredValue(1, 0);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndex = useRef(selectedIndex);
  const [initialOffset] = useState({ x: selectedIndex * width, y: 0 });

  useEffect(() => {
    // A swipe changes the value halfway, and must not be interrupted.
    if (scrolledIndex.current === selectedIndex) return;
    scrolledIndex.current = selectedIndex;
    scrollViewRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    const option = options[index];
    if (!option || index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <>
      <View style={styles.chips}>
        <ChipBar options={options} value={value} onChange={onChange} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        contentOffset={initialOffset}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: selectedIndex * width, animated: false })
        }
      >
        {options.map((option, index) => (
          <View
            key={option.value}
            collapsable={false}
            aria-hidden={index !== selectedIndex}
            style={[styles.column, { width }]}
          >
            {Math.abs(index - selectedIndex) <= mountDistance && renderColumn(option.value)}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
  column: { height: '100%' },
});
