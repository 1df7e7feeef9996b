import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export function IconLabel({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon icon={icon} size={size.iconSmall} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

export function IconLabelRow({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  row: { columnGap: spacing.md, rowGap: spacing.xs },
});
