import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { size, spacing } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Pick<TouchableProps, 'role' | 'aria-checked'> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconComponent;
  color?: ColorName;
  leading?: ReactNode;
  /** Static content at the end of the pressable area. */
  trailing?: ReactNode;
  /** A control beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={size.iconMedium} color={color} />}
      {leading}
      <Column fill gap="xxs">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={size.iconMedium} color="textMuted" />}
    </>
  );

  return (
    <Row gap="md">
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
    paddingVertical: spacing.md,
  },
});
