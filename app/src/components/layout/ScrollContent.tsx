import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { RefreshControl, ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { usePullToRefresh } from './usePullToRefresh';

type ScrollContentProps = PropsWithChildren<{
  onRefresh?: () => unknown;
  onScroll?: (offset: number) => void;
}>;

/** The padded, scrolling body of a screen. */
export function ScrollContent({ onRefresh, onScroll, children }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
