import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';
import { duration, opacity, radius, size } from '../../theme/tokens';
import { Touchable } from '../primitives/Touchable';
import { useAction } from './useAction';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const TRACK_PADDING = 2;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  requiresConnection?: boolean;
}

export function Switch({ label, value, onChange, requiresConnection }: SwitchProps) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : duration.short;
  const { runAction, isUnavailable } = useAction({
    onPress: () => onChange(!value),
    requiresConnection,
  });

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={(size.touchTarget - TRACK_HEIGHT) / 2}
      onPress={runAction}
      style={[styles.track, value && styles.checkedTrack, isUnavailable && styles.unavailable]}
    >
      <Animated.View
        style={[
          styles.thumb,
          value && styles.checkedThumb,
          { transitionProperty: 'transform', transitionDuration },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: TRACK_HEIGHT - 2 * TRACK_PADDING,
    aspectRatio: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 3px -1px ${colors.backdrop}`,
    transform: [{ translateX: 0 }],
  },
  checkedThumb: { transform: [{ translateX: TRACK_WIDTH - TRACK_HEIGHT }] },
  unavailable: { opacity: opacity.disabled },
}));
