import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { opacity, size } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { type ActionProps, useAction } from './useAction';

export interface TextButtonProps extends ActionProps {
  label: string;
  color?: ColorName;
  /** Distinguishes it from adjacent text of the same color. */
  isUnderlined?: boolean;
}

export function TextButton({
  label,
  color = 'accentText',
  isUnderlined,
  ...actionProps
}: TextButtonProps) {
  const { runAction, isRunning, isUnavailable } = useAction(actionProps);
  return (
    <Touchable
      aria-busy={isRunning}
      onPress={runAction}
      style={[styles.button, (isRunning || isUnavailable) && styles.dimmed]}
    >
      <Text variant="smallStrong" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
  dimmed: { opacity: opacity.disabled },
});
