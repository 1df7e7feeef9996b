import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

/** The bar of a screen's main buttons, above the bottom safe area. The buttons wrap. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row wrap gap="sm" style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </Row>
  );
}

/** A price or total before the buttons of an ActionBar. */
export function ActionBarSummary({ value, caption }: { value: string; caption?: string }) {
  return (
    <Column accessible style={useStyles().summary}>
      <Text variant="section">{value}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: { flexGrow: 1, maxWidth: '100%' },
}));
