import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { duration, radius, SCREEN_PADDING, spacing } from '../../theme/tokens';
import { useHardwareBack } from '../layout/useHardwareBack';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useCloseSheet } from './SheetProvider';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const DISMISS_DISTANCE = 80;

type SheetProps = PropsWithChildren<{
  title?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Shown beside the title. */
  headerAction?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
}>;

export function Sheet({
  title,
  illustration,
  headerAction,
  footer,
  isFullHeight,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const keyboard = useReanimatedKeyboardAnimation();
  const dragOffset = useSharedValue(0);
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight - viewportHeight) > 0;
  useHardwareBack(closeSheet);
  // A sheet is not a native modal, so screen readers do not announce it by themselves.
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (isScrollable) scrollViewRef.current?.flashScrollIndicators();
  }, [isScrollable, scrollViewRef]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0, { duration: duration.short }));
    },
  });
  const panelStyle = useAnimatedStyle(() => ({
    // The keyboard's height is negative.
    paddingBottom: Math.max(insets.bottom, -keyboard.height.get()) + spacing.md,
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <View style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}>
      <Animated.View
        entering={FadeIn.duration(duration.medium)}
        exiting={FadeOut.duration(duration.medium)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={closeSheet}
          style={styles.fullHeight}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(duration.long)}
        exiting={SlideOutDown.duration(duration.medium)}
        style={[styles.shrinkable, isFullHeight && styles.fullHeight]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[styles.panel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {illustration}
              {title !== undefined && (
                <Row gap="md">
                  <Text role="heading" variant="section" fill>
                    {title}
                  </Text>
                  {headerAction}
                </Row>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.content, footer !== undefined && styles.contentAboveFooter]}
            >
              {children}
            </View>
          </ScrollView>
          {footer && (
            <Column gap="sm" style={[styles.footer, isScrollable && styles.dividedFooter]}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  fullHeight: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dividedFooter: { borderColor: colors.border },
}));
