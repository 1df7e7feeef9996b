import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { CountBadge } from '../primitives/CountBadge';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const TRACK_PADDING = 3;
const DOT_SIZE = 6;

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const trackRef = useRef<ScrollViewInstance>(null);
  const isSelectionNearEnd =
    segments.findIndex((segment) => segment.value === value) >= segments.length / 2;

  // Long labels or large text overflow the track.
  function scrollToSelection() {
    if (isSelectionNearEnd) trackRef.current?.scrollToEnd();
    else trackRef.current?.scrollTo({ x: 0 });
  }

  useEffect(scrollToSelection, [isSelectionNearEnd]);

  return (
    <ScrollView
      ref={trackRef}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToSelection}
      onContentSizeChange={scrollToSelection}
      style={styles.track}
      contentContainerStyle={styles.trackContent}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isNarrowWindow && styles.narrowSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isNarrowWindow ? 'captionStrong' : 'smallStrong'}
              color={isSelected ? 'textInverse' : 'textSecondary'}
            >
              {segment.label}
            </Text>
            <SegmentBadge count={segment.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** A narrow window has no room for `count` beside the label, and shows a dot above it instead. */
function SegmentBadge({ count }: { count: number }) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  return isNarrowWindow && count > 0 ? (
    <View role="img" aria-label={String(count)} style={styles.dot} />
  ) : (
    <CountBadge count={count} />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  trackContent: { flexGrow: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: 6,
    borderRadius: radius.field - TRACK_PADDING,
  },
  narrowSegment: { paddingHorizontal: spacing.xxs },
  selected: { backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
