import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Row } from '../primitives/Flex';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

// The action moves below a message that would get less width than this.
const MIN_MESSAGE_WIDTH = 140;

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: TextButtonProps;
}

export function Banner({ icon, message, tone = 'info', action }: BannerProps) {
  const { background, foreground } = tones[tone];
  const backgroundColor = useColors()[background];
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={size.iconMedium} color={foreground} />
      <Row fill wrap style={styles.content}>
        <Text variant="small" color={foreground} style={{ flexGrow: 1, flexBasis }}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton color={foreground} isUnderlined={!action.color} {...action} />
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radius.field },
  content: { columnGap: spacing.md, rowGap: spacing.xs, paddingVertical: spacing.md },
  // The button's touch target overlaps the padding instead of adding to the height.
  action: { marginVertical: -spacing.md },
});
