import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Column, Row } from '../primitives/Flex';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TintedCover } from '../primitives/TintedCover';

type EmptyStateProps = PropsWithChildren<{
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The size for a section of a screen. */
  isCompact?: boolean;
}>;

/** Explains why there is no content. `children` are the compact buttons of the next step. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  isCompact,
  children,
}: EmptyStateProps) {
  const coverSize = isCompact ? 72 : 112;
  return (
    <Column align="center" gap="lg" style={isCompact ? styles.compact : styles.regular}>
      <TintedCover
        tone={tone}
        style={{ width: coverSize, height: coverSize, borderRadius: coverSize * 0.3 }}
      >
        <Icon icon={icon} size={coverSize * 0.42} color={tones[tone].foreground} />
      </TintedCover>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant={isCompact ? 'bodyStrong' : 'section'} align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'small' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Row wrap gap="sm" justify="center">
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { paddingHorizontal: spacing.xl, paddingTop: 64, paddingBottom: spacing.xxl },
  compact: { padding: spacing.sm },
  text: { maxWidth: 310 },
});
