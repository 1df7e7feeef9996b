import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { opacity, radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from '../primitives/Flex';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { type ActionProps, useAction } from './useAction';

const VARIANTS = {
  /** The one main action of a screen. */
  primary: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', border: 'borderStrong', foreground: 'text' },
  /** The main action of a list item. */
  solid: { background: 'text', border: 'text', foreground: 'textInverse' },
  danger: { background: 'dangerText', border: 'dangerText', foreground: 'textInverse' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends ActionProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** The size for cards and empty states. */
  isCompact?: boolean;
  /** Shows progress that something other than a press started, such as the return key. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  ...actionProps
}: ButtonProps) {
  const colors = useColors();
  const { runAction, isRunning, isUnavailable } = useAction(actionProps);
  const { background, border, foreground } = VARIANTS[variant];
  const isBusy = isRunning || isLoading;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isLoading ? undefined : runAction}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isUnavailable && styles.unavailable,
      ]}
    >
      <Row gap="sm" justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon icon={icon} size={size.iconMedium} color={foreground} />}
        <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  regular: { flexGrow: 1, minHeight: size.button },
  compact: { minWidth: 80, minHeight: size.touchTarget },
  unavailable: { opacity: opacity.disabled },
  hidden: { opacity: 0 },
});
