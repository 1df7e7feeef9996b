import { StyleSheet } from 'react-native';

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
    <Row wrap justify="flex-end" style={[styles.banner, { backgroundColor }]}>
      <Row gap="md" style={styles.message}>
        <Icon icon={icon} size={size.iconMedium} color={foreground} />
        <Text variant="small" color={foreground} fill>
          {message}
        </Text>
      </Row>
      {action && <TextButton color={foreground} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { columnGap: spacing.md, paddingHorizontal: spacing.lg, borderRadius: radius.field },
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: spacing.md },
});
