import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Row } from '../primitives/Flex';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: TextButtonProps;
}

export function Banner({ icon, message, tone = 'info', action }: BannerProps) {
  const { background, foreground } = tones[tone];
  const backgroundColor = useColors()[background];

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={size.iconMedium} color={foreground} />
      <Row fill wrap style={styles.content}>
        <Text variant="small" color={foreground} style={styles.message}>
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
  message: { flexGrow: 1, flexBasis: 140 },
  // The button's touch target overlaps the padding instead of adding to the height.
  action: { marginVertical: -spacing.md },
});
