import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { useIsShortWindow } from '../layout/useIsShortWindow';
import { Column, Row } from '../primitives/Flex';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TintedCover } from '../primitives/TintedCover';

const MAX_CONTENT_WIDTH = 310;

type EmptyStateProps = PropsWithChildren<{
  icon?: IconComponent;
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
  const isShortWindow = useIsShortWindow();
  const isSmall = isCompact || isShortWindow;
  const screenStyle = isShortWindow ? styles.short : styles.regular;
  const coverSize = isSmall ? 72 : 112;
  return (
    <Column align="center" gap="lg" style={isCompact ? styles.compact : screenStyle}>
      {icon && (
        <TintedCover
          tone={tone}
          style={{ width: coverSize, height: coverSize, borderRadius: coverSize * 0.3 }}
        >
          <Icon icon={icon} size={coverSize * 0.42} color={tones[tone].foreground} />
        </TintedCover>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant={isSmall ? 'bodyStrong' : 'section'} align="center">
          {title}
        </Text>
        <Text variant={isSmall ? 'small' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Buttons>{children}</Buttons>
    </Column>
  );
}

/** Several buttons fill one line, or get a line each at the same width. */
function Buttons({ children }: PropsWithChildren) {
  const buttons = Children.toArray(children).filter(isValidElement);
  if (buttons.length < 2) return buttons;

  return (
    <Row wrap gap="sm" style={styles.buttons}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.button}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  regular: { paddingHorizontal: spacing.xl, paddingTop: 64, paddingBottom: spacing.xxl },
  short: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  compact: { padding: spacing.sm },
  text: { maxWidth: MAX_CONTENT_WIDTH },
  buttons: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  button: { flexGrow: 1, maxWidth: '100%' },
});
