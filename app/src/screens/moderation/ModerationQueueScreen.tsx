import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import type { ReportStatus } from '../../api/generated';
import { type ModerationReport, useReportsInfiniteQuery } from '../../api/moderation';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen, Toolbar } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { ReportCard, ReportListSkeleton } from './ReportCard';
import { SuspendedUserList } from './SuspendedUserList';

const SEGMENTS = ['open', 'decided', 'suspended'] as const;

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const { isModerator } = useAccount();

  return (
    <Screen title={t('moderation.title')}>
      {isModerator ? (
        <ModerationLists />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('moderation.forbidden.title')}
          message={t('moderation.forbidden.message')}
        />
      )}
    </Screen>
  );
}

function ModerationLists() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');
  const segments = SEGMENTS.map((value) => ({ value, label: t(`moderation.${value}.segment`) }));

  return (
    <>
      <Toolbar>
        <SegmentedControl segments={segments} value={segment} onChange={setSegment} />
      </Toolbar>
      {segment === 'suspended' ? (
        <SuspendedUserList />
      ) : (
        <ReportList key={segment} status={segment} />
      )}
    </>
  );
}

function ReportList({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();

  return (
    <PagedList
      query={useReportsInfiniteQuery(status)}
      renderItem={renderReport}
      skeleton={<ReportListSkeleton />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={t(`moderation.${status}.emptyTitle`)}
          message={t(`moderation.${status}.emptyMessage`)}
        />
      }
    />
  );
}

function renderReport(report: ModerationReport) {
  // The key keeps a recycled cell from showing the previous report's expanded text or progress.
  return <ReportCard key={report.id} report={report} />;
}
