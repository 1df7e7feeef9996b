import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import { type ModerationReport } from '../../api/moderation';
import { useCityName } from '../../components/cities/cityNames';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Card } from '../../components/primitives/Card';
import { Description } from '../../components/primitives/Description';
import { Column, Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Avatar } from '../../components/users/Avatar';
import { useUserName } from '../../components/users/useUserName';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { ReportActions } from './ReportActions';

const AVATAR_SIZE = 28;
const SKELETON_CARD_COUNT = 2;
/** Their `snapshotText` has the stored city as one of its paragraphs. */
const TARGET_TYPES_WITH_CITY = ['user', 'service', 'order', 'event', 'equipment'];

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
        {report.isAuthorSuspended && decision !== 'user_suspended' && (
          <Tag icon={Ban} tone="neutral" label={t('moderation.authorSuspended')} />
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
  const getCityName = useCityName();
  const { snapshotTitle, snapshotText, snapshotPhotoUrls } = report;
  const text = TARGET_TYPES_WITH_CITY.includes(report.targetType)
    ? snapshotText.split('\n\n').map(getCityName).join('\n\n')
    : snapshotText;

  return (
    <Column gap="sm" style={useStyles().snapshot}>
      <SnapshotAuthor report={report} />
      {snapshotTitle !== null && <Text variant="bodyStrong">{snapshotTitle}</Text>}
      <Description text={text} />
      <PhotoStrip urls={snapshotPhotoUrls} isPrivate />
    </Column>
  );
}

/** While the report is open, it leads to the author's profile and their other listings. */
function SnapshotAuthor({ report }: { report: ModerationReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, isAuthorSuspended, snapshotAuthorName, decision } = report;
  const isLink = decision === null && !author.isDeleted && !isAuthorSuspended;

  const content = (
    <Row gap="sm">
      <Avatar user={author} size={AVATAR_SIZE} />
      <Text variant="smallStrong" fill>
        {joinDetails(snapshotAuthorName, author.isDeleted && t('common.user.deleted'))}
      </Text>
      {isLink && <Icon icon={ChevronRight} size={size.iconMedium} color="textMuted" />}
    </Row>
  );
  if (!isLink) return content;

  return (
    <Touchable
      hitSlop={(size.touchTarget - AVATAR_SIZE) / 2}
      onPress={() => navigation.navigate('PublicProfile', { userId: author.id })}
    >
      {content}
    </Touchable>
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
