import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface TagAppearance {
  tone?: Tone;
  icon?: IconComponent;
}

/** A static label, as wide as its text. A status passes both `tone` and `icon`. */
export function Tag({ label, tone = 'neutral', icon }: TagAppearance & { label: string }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];

  return (
    <Row style={styles.bounds}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={size.iconTiny} color={foreground} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bounds: { maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
});
