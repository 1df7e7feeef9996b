import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 20;

export function CountBadge({ count, style }: { count: number } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onAccent" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
