import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { useGetActionCountsQuery } from '../api/account';
import { useGetUnreadMessageCountQuery } from '../api/conversations';
import { CountBadge } from '../components/primitives/CountBadge';
import { Icon } from '../components/primitives/Icon';
import { Text } from '../components/primitives/Text';
import { Touchable } from '../components/primitives/Touchable';
import { useTranslation } from '../i18n/useTranslation';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import type { TabParams } from './routes';

const TAB_ICONS = {
  Discover: Compass,
  Activity: ClipboardList,
  Messages: MessageCircle,
  Profile: UserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { data: counts } = useGetActionCountsQuery();
  const badgeCounts: Record<string, number | undefined> = {
    Activity:
      counts &&
      counts.orders + counts.offers + counts.applications + counts.projects + counts.bookings,
    Messages: useGetUnreadMessageCountQuery().data?.unreadCount,
  };

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabBarItem
          key={key}
          name={name as keyof TabParams}
          isSelected={index === state.index}
          badgeCount={badgeCounts[name] ?? 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

interface TabBarItemProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabBarItem({ name, isSelected, badgeCount, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accentText' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { minWidth: '21%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: -5, left: 15 },
}));
