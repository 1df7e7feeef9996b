import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

type TintedCoverProps = PropsWithChildren<{ tone: Tone } & Pick<ViewProps, 'style'>>;

/** The tinted surface with two circles that stands in for a photo. It centers its children. */
export function TintedCover({ tone, style, children }: TintedCoverProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const circleStyle = [styles.circle, { backgroundColor: colors[foreground] }];

  return (
    <View style={[styles.cover, { backgroundColor: colors[background] }, style]}>
      <View style={[circleStyle, styles.topCircle]} />
      <View style={[circleStyle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: '80%',
    aspectRatio: 1,
    borderRadius: radius.pill,
    opacity: 0.08,
  },
  topCircle: { right: '44%', bottom: '44%' },
  bottomCircle: { left: '44%', top: '48%' },
});
