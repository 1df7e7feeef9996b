import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { size, spacing } from '../../theme/tokens';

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
