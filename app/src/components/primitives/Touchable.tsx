import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { opacity } from '../../theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A Pressable with the app's press feedback and, by default, the button role. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
      {...props}
    />
  );
}
