import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '../../theme/tokens';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type SectionProps = PropsWithChildren<{
  title: string;
  /** `label` is the small uppercase heading above a CardList. */
  variant?: 'section' | 'label';
  action?: ReactNode;
}>;

export function Section({ title, variant = 'section', action, children }: SectionProps) {
  return (
    <Column gap="xs">
      <Row gap="md" style={styles[variant]}>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'label' ? 'textMuted' : 'text'}
          fill
        >
          {title}
        </Text>
        {action}
      </Row>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: size.touchTarget },
  label: { minHeight: size.icon },
});
