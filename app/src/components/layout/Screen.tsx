import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { BackButton } from './BackButton';

/** The background and the top safe area of a screen that draws its own header. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: insets.top }]}>{children}</View>;
}

type ScreenProps = PropsWithChildren<{
  title?: string;
  /** Shows a close button instead of the back arrow, as editors do. */
  isModal?: boolean;
  headerActions?: ReactNode;
}>;

/** A screen of the stack. */
export function Screen({ title, isModal, headerActions, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame>
      <Row justify="space-between" style={styles.header}>
        <BackButton isModal={isModal} />
        {title !== undefined && (
          <Text role="heading" variant="bodyStrong" align="center" numberOfLines={2} fill>
            {title}
          </Text>
        )}
        <Row style={styles.headerActions}>{headerActions}</Row>
      </Row>
      {children}
    </ScreenFrame>
  );
}

type TabScreenProps = PropsWithChildren<{
  title: string;
  headerActions?: ReactNode;
  /** Controls that stay below the title while the content scrolls. */
  toolbar?: ReactNode;
}>;

/** A screen of the tab bar. */
export function TabScreen({ title, headerActions, toolbar, children }: TabScreenProps) {
  return (
    <ScreenFrame>
      <Toolbar>
        <Row gap="sm" style={useStyles().titleRow}>
          <Text role="heading" variant="title" fill>
            {title}
          </Text>
          {headerActions}
        </Row>
        {toolbar}
      </Toolbar>
      {children}
    </ScreenFrame>
  );
}

/** Padded controls above a list. */
export function Toolbar({ children }: PropsWithChildren) {
  return (
    <Column gap="md" style={useStyles().toolbar}>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  headerActions: { minWidth: size.touchTarget },
  titleRow: { minHeight: size.touchTarget, marginTop: spacing.sm },
  toolbar: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
}));
