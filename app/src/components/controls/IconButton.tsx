import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { opacity, radius, size } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CountBadge } from '../primitives/CountBadge';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { type ActionProps, useAction } from './useAction';

const ICON_COLORS = {
  plain: 'text',
  outlined: 'text',
  primary: 'onAccent',
  onPhoto: 'onPhotoControl',
} as const satisfies Record<string, ColorName>;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps extends ActionProps {
  icon: IconComponent;
  label: string;
  variant?: IconButtonVariant;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  badgeCount = 0,
  ...actionProps
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning, isUnavailable } = useAction(actionProps);
  const color = ICON_COLORS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-busy={isRunning}
      onPress={runAction}
      style={[styles.button, styles[variant], isUnavailable && styles.unavailable]}
    >
      {isRunning ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={variant === 'plain' ? size.icon : size.iconMedium} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.accent },
  onPhoto: { backgroundColor: colors.photoControl },
  unavailable: { opacity: opacity.disabled },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
