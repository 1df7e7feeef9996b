import type { PropsWithChildren } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '../../i18n/useTranslation';
import { radius, SCREEN_PADDING, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses its SkeletonBlocks and announces them as one progress indicator. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

export function SkeletonBlock({ width = '100%', height = 16, isRound }: SkeletonBlockProps) {
  const backgroundColor = useColors().surfaceMuted;
  return (
    <View
      style={{ width, height, backgroundColor, borderRadius: isRound ? radius.pill : radius.photo }}
    />
  );
}

export function CardListSkeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Column gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={64} height={64} />
            <Column fill gap="sm">
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="50%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock width="35%" height={20} />
        </Card>
      ))}
    </Column>
  );
}

/** The shape of a detail screen that starts with a status, a title and cards. */
export function DetailSkeleton() {
  return (
    <Column gap="md" style={styles.detail}>
      <SkeletonBlock width={96} height={26} />
      <SkeletonBlock width="90%" height={30} />
      <SkeletonBlock width="55%" height={30} />
      <SkeletonBlock height={80} />
      <SkeletonBlock height={180} />
      <SkeletonBlock height={72} />
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
