import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';

import { useDeleteDowntimeMutation, useDowntimesInfiniteQuery } from '../../../api/equipment';
import type { DowntimeResponse } from '../../../api/generated';
import { getPageItems } from '../../../api/pagination';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { QueryState } from '../../../components/feedback/QueryState';
import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { NextPageFooter } from '../../../components/layout/PagedList';
import { Section } from '../../../components/layout/Section';
import { CardList } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { Text } from '../../../components/primitives/Text';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';

interface DowntimeSectionProps {
  equipmentId: string;
  onAdd: () => void;
}

export function DowntimeSection({ equipmentId, onAdd }: DowntimeSectionProps) {
  const { t } = useTranslation();
  const downtimesQuery = useDowntimesInfiniteQuery({ equipmentId });

  return (
    <Section title={t('equipment.downtime.title')}>
      <QueryState query={downtimesQuery} skeleton={<SkeletonBlock height={68} />} isCompact>
        {(pages) => <DowntimeList downtimes={getPageItems(pages)} />}
      </QueryState>
      {downtimesQuery.hasNextPage && (
        <NextPageFooter
          isFetching={downtimesQuery.isFetching}
          onPress={downtimesQuery.fetchNextPage}
        />
      )}
      <Button
        label={t('equipment.downtime.add')}
        icon={Wrench}
        variant="secondary"
        isCompact
        requiresConnection
        onPress={onAdd}
      />
    </Section>
  );
}

function DowntimeList({ downtimes }: { downtimes: DowntimeResponse[] }) {
  const { t } = useTranslation();
  if (downtimes.length === 0) {
    return (
      <Text variant="small" color="textSecondary">
        {t('equipment.downtime.hint')}
      </Text>
    );
  }
  return (
    <CardList>
      {downtimes.map((downtime) => (
        <DowntimeRow key={downtime.id} downtime={downtime} />
      ))}
    </CardList>
  );
}

function DowntimeRow({ downtime }: { downtime: DowntimeResponse }) {
  const { t, formatDateRange } = useTranslation();
  const openSheet = useOpenSheet();
  const [deleteDowntime] = useDeleteDowntimeMutation();
  const dates = formatDateRange(downtime.startDate, downtime.endDate);

  function confirmRemoval() {
    openSheet(
      <ConfirmSheet
        icon={Undo}
        title={t('equipment.downtime.removeTitle')}
        message={t('equipment.downtime.removeMessage', { dates })}
        confirmLabel={t('equipment.downtime.remove')}
        onConfirm={() =>
          deleteDowntime({ equipmentId: downtime.equipmentId, downtimeId: downtime.id }).unwrap()
        }
      />,
    );
  }

  return (
    <ListRow
      title={dates}
      subtitle={joinDetails(t('bookings.unitCount', { count: downtime.quantity }), downtime.note)}
      action={
        <IconButton
          icon={Undo}
          label={t('equipment.downtime.remove')}
          variant="outlined"
          requiresConnection
          onPress={confirmRemoval}
        />
      }
    />
  );
}
