import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { type TextVariant, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export const MAX_FONT_SCALE = 1.6;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a Row. */
  fill?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const flexStyle = fill ? { flex: 1, minWidth: 0 } : { flexShrink: 1, minWidth: 0 };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], flexStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
