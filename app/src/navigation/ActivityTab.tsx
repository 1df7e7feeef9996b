import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, useState } from 'react';

import { useGetActionCountsQuery } from '../api/account';
import type { ActionCountsResponse, Role } from '../api/generated';
import { Chip, ChipScroller } from '../components/controls/Chip';
import { IconButton } from '../components/controls/IconButton';
import { SegmentedControl } from '../components/controls/SegmentedControl';
import { TabScreen } from '../components/layout/Screen';
import { type TranslationKey, useTranslation } from '../i18n/useTranslation';
import { OwnApplicationList } from '../screens/events/OwnApplicationList';
import {
  OwnOfferList,
  OwnOrderList,
  OwnProjectList,
  ReceivedOrderList,
} from '../screens/orders/ActivityLists';
import { IncomingBookingList, OutgoingBookingList } from '../screens/rental/BookingLists';
import { useAccount } from '../store/hooks';

interface ActivityList {
  labelKey: TranslationKey;
  Component: ComponentType;
  /** The action count of the items in this list. */
  countName?: keyof ActionCountsResponse;
  /** The role without which the segment does not start on this list. */
  role?: Role;
}

const SEGMENTS = ['orders', 'offers', 'projects', 'bookings'] as const;
type Segment = (typeof SEGMENTS)[number];

const LISTS_BY_SEGMENT: Record<Segment, [ActivityList, ...ActivityList[]]> = {
  orders: [{ labelKey: 'activity.orders', Component: OwnOrderList, countName: 'orders' }],
  offers: [
    { labelKey: 'activity.sentOffers', Component: OwnOfferList },
    { labelKey: 'activity.receivedOrders', Component: ReceivedOrderList, countName: 'offers' },
    { labelKey: 'activity.applications', Component: OwnApplicationList, countName: 'applications' },
  ],
  projects: [{ labelKey: 'activity.projects', Component: OwnProjectList, countName: 'projects' }],
  bookings: [
    {
      labelKey: 'activity.incomingBookings',
      Component: IncomingBookingList,
      countName: 'bookings',
      role: 'rental',
    },
    { labelKey: 'activity.outgoingBookings', Component: OutgoingBookingList },
  ],
};

const SEGMENTS_BY_ROLE: Record<Role, Segment> = {
  client: 'orders',
  performer: 'offers',
  organizer: 'orders',
  rental: 'bookings',
};

/** The Orders tab, which joins the lists of three features. */
export function ActivityTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roles } = useAccount();
  const { data: actionCounts } = useGetActionCountsQuery();
  const [segment, setSegment] = useState(findInitialSegment);
  const [selectedList, setSelectedList] = useState(() => findInitialList(segment));

  function getActionCount({ countName }: ActivityList): number {
    return countName && actionCounts ? actionCounts[countName] : 0;
  }

  function getChipLabel(list: ActivityList): string {
    return getActionCount(list) > 0
      ? `${t(list.labelKey)} · ${getActionCount(list)}`
      : t(list.labelKey);
  }

  function getBadgeCount(value: Segment): number {
    return LISTS_BY_SEGMENT[value].reduce((sum, list) => sum + getActionCount(list), 0);
  }

  /** Prefers a segment that awaits an action, then that of the user's only role besides client. */
  function findInitialSegment(): Segment {
    const [role = 'client', ...otherRoles] = roles.filter((value) => value !== 'client');
    const segmentAwaitingAction = SEGMENTS.find((value) => getBadgeCount(value) > 0);
    return segmentAwaitingAction ?? SEGMENTS_BY_ROLE[otherRoles.length === 0 ? role : 'client'];
  }

  function findInitialList(value: Segment): ActivityList {
    const lists = LISTS_BY_SEGMENT[value];
    const listAwaitingAction = lists.find((list) => getActionCount(list) > 0);
    const listForOwnRole = lists.find(({ role }) => !role || roles.includes(role));
    return listAwaitingAction ?? listForOwnRole ?? lists[0];
  }

  function selectSegment(nextSegment: Segment) {
    setSegment(nextSegment);
    setSelectedList(findInitialList(nextSegment));
  }

  const segments = SEGMENTS.map((value) => ({
    value,
    label: t(`activity.${value}`),
    badgeCount: getBadgeCount(value),
  }));

  return (
    <TabScreen
      title={t('common.tabs.Activity')}
      headerActions={
        <>
          <IconButton
            icon={CalendarDays}
            label={t('activity.agenda')}
            variant="outlined"
            onPress={() => navigation.navigate('Agenda')}
          />
          <IconButton
            icon={Plus}
            label={t('orders.editor.newTitle')}
            variant="primary"
            requiresConnection
            onPress={() => navigation.navigate('NewOrder')}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl segments={segments} value={segment} onChange={selectSegment} />
          {LISTS_BY_SEGMENT[segment].length > 1 && (
            <ChipScroller>
              {LISTS_BY_SEGMENT[segment].map((list) => (
                <Chip
                  key={list.labelKey}
                  label={getChipLabel(list)}
                  isSelected={list === selectedList}
                  onPress={() => setSelectedList(list)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
    >
      <selectedList.Component />
    </TabScreen>
  );
}
