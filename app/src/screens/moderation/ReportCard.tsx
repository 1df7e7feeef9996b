import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import { type ModerationReport } from '../../api/moderation';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Card } from '../../components/primitives/Card';
import { Description } from '../../components/primitives/Description';
import { Column, Row } from '../../components/primitives/Flex';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { Avatar } from '../../components/users/Avatar';
import { useUserName } from '../../components/users/useUserName';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { ReportActions } from './ReportActions';

const SKELETON_CARD_COUNT = 2;

const DECISION_APPEARANCES = {
  dismissed: { icon: Check, tone: 'success' },
  content_removed: { icon: Trash, tone: 'danger' },
  user_suspended: { icon: Ban, tone: 'danger' },
} as const;

export function ReportCard({ report }: { report: ModerationReport }) {
  const { t, formatTimeOrDate } = useTranslation();
  const getUserName = useUserName();
  const { decision } = report;
  // The report sheet sends the chosen reason as the first line, and the details below it.
  const [reasonTitle, ...detailLines] = report.reason.split('\n');

  return (
    <Card role="article">
      <Row wrap gap="sm">
        <Tag
          icon={Flag}
          tone={decision ? 'neutral' : 'accent'}
          label={t(`moderation.targets.${report.targetType}`)}
        />
        {decision && (
          <Tag label={t(`moderation.decisions.${decision}`)} {...DECISION_APPEARANCES[decision]} />
        )}
      </Row>
      <Column gap="xxs">
        <Text variant="bodyStrong">{reasonTitle}</Text>
        {detailLines.length > 0 && (
          <Text variant="small" color="textSecondary">
            {detailLines.join('\n')}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('moderation.reporter', { name: getUserName(report.reporter) }),
            formatTimeOrDate(report.createdAt),
          )}
        </Text>
      </Column>
      <Snapshot report={report} />
      {decision ? <DecisionDetails report={report} /> : <ReportActions report={report} />}
    </Card>
  );
}

/** The target as it was at the time of the report. */
function Snapshot({ report }: { report: ModerationReport }) {
  const { t } = useTranslation();
  const { author, snapshotAuthorName, snapshotTitle, snapshotText, snapshotPhotoUrls } = report;

  return (
    <Column gap="sm" style={useStyles().snapshot}>
      <Row gap="sm">
        <Avatar user={author} size={28} />
        <Text variant="smallStrong" fill>
          {joinDetails(snapshotAuthorName, author.isDeleted && t('common.user.deleted'))}
        </Text>
      </Row>
      {snapshotTitle !== null && <Text variant="bodyStrong">{snapshotTitle}</Text>}
      <Description text={snapshotText} />
      <PhotoStrip urls={snapshotPhotoUrls} isPrivate />
    </Column>
  );
}

function DecisionDetails({ report }: { report: ModerationReport }) {
  const { t, formatDate, formatTimeOrDate } = useTranslation();
  const getUserName = useUserName();
  const { moderator, decidedAt, suspensionReason, suspensionLiftedAt } = report;

  return (
    <Column gap="xxs">
      {suspensionReason !== null && <Text variant="small">{suspensionReason}</Text>}
      <Text variant="caption" color="textMuted">
        {joinDetails(
          moderator && t('moderation.moderator', { name: getUserName(moderator) }),
          decidedAt !== null && formatTimeOrDate(decidedAt),
          suspensionLiftedAt !== null &&
            t('moderation.lift.liftedOn', { date: formatDate(suspensionLiftedAt) }),
        )}
      </Text>
    </Column>
  );
}

export function ReportListSkeleton() {
  return (
    <Column gap="md">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width={96} height={26} />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock height={140} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  snapshot: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
