import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme/tokens';

type FlexProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({ gap, align, justify, fill, style, ...props }: FlexProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
