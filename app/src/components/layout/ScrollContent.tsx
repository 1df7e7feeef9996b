import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { RefreshControl, ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { usePullToRefresh } from './usePullToRefresh';

/** The padded, scrolling body of a screen. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => unknown }>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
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
