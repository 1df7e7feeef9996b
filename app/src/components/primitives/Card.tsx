import { Children, Fragment, type PropsWithChildren, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<
  Pick<ViewProps, 'style' | 'role' | 'aria-label' | 'aria-checked'>
> & {
  onPress?: () => void;
};

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable style={[styles.card, style]} onPress={onPress} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

/** A card of rows, with a divider between each two. */
export function CardList({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A card's compact buttons, aligned to its end. */
export function CardActions({ children }: PropsWithChildren) {
  return <View style={useStyles().actions}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  list: { gap: 0, paddingVertical: 0 },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
