import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import {
  useAcceptApplicationMutation,
  useRejectApplicationMutation,
} from '../../../api/applications';
import type { ApplicationResponse } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { getEventState } from '../../../components/events/eventSchedule';
import { ApplicationStatusTag } from '../../../components/events/StatusTags';
import { showToast } from '../../../components/feedback/toast';
import { Card, CardActions } from '../../../components/primitives/Card';
import { Column, Row } from '../../../components/primitives/Flex';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { useReportMenuItem } from '../../../components/safety/useSafetyMenuItems';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { spacing } from '../../../theme/tokens';

/** An application as the organizer sees it. */
export function ApplicantCard({ application }: { application: ApplicationResponse }) {
  const { t } = useTranslation();
  const reportItem = useReportMenuItem('application', application.id);
  const { applicant, event, note, role, status } = application;
  const isAwaitingDecision = status === 'pending' && getEventState(event) === 'scheduled';

  return (
    <Card style={styles.card}>
      <UserRow
        user={applicant}
        action={
          <Row style={styles.headerActions}>
            <MessageButton participantId={applicant.id} context={event} />
            <MenuButton items={[reportItem]} />
          </Row>
        }
      />
      <Column gap="md">
        {note !== '' && (
          <Text variant="small" color="textSecondary">
            {note}
          </Text>
        )}
        <Row wrap gap="sm">
          <Tag label={role ?? t('applications.anyRole')} />
          {isAwaitingDecision ? (
            <DecisionButtons application={application} />
          ) : (
            <ApplicationStatusTag application={application} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

function DecisionButtons({
  application: { id: applicationId, applicant },
}: {
  application: ApplicationResponse;
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [acceptApplication] = useAcceptApplicationMutation();
  const [rejectApplication] = useRejectApplicationMutation();
  const name = applicant.displayName;

  function confirmAcceptance() {
    openSheet(
      <ConfirmSheet
        icon={UserCheck}
        title={t('applications.accept.title')}
        message={t('applications.accept.message', { name })}
        confirmLabel={t('applications.accept.action')}
        onConfirm={async () => {
          await acceptApplication({ applicationId }).unwrap();
          showToast('success', t('applications.accept.done'));
        }}
      />,
    );
  }

  function confirmRejection() {
    openSheet(
      <ConfirmSheet
        icon={X}
        isDestructive
        title={t('applications.reject.title')}
        message={t('applications.reject.message', { name })}
        confirmLabel={t('common.decline')}
        onConfirm={() => rejectApplication({ applicationId }).unwrap()}
      />,
    );
  }

  return (
    <CardActions>
      <Button
        label={t('common.decline')}
        variant="secondary"
        isCompact
        requiresConnection
        onPress={confirmRejection}
      />
      <Button
        label={t('common.accept')}
        variant="solid"
        isCompact
        requiresConnection
        onPress={confirmAcceptance}
      />
    </CardActions>
  );
}

const styles = StyleSheet.create({
  // UserRow has its own vertical padding.
  card: { gap: 0, paddingTop: spacing.xs },
  headerActions: { marginRight: -spacing.sm },
});
