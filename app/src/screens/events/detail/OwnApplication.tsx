import Undo from 'lucide-react-native/icons/undo-2';

import { useWithdrawApplicationMutation } from '../../../api/applications';
import type { ApplicationResponse } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { ApplicationStatusTag } from '../../../components/events/StatusTags';
import { Card } from '../../../components/primitives/Card';
import { Column, Row } from '../../../components/primitives/Flex';
import { Text } from '../../../components/primitives/Text';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';

export function OwnApplicationCard({ application }: { application: ApplicationResponse }) {
  const { t, formatDate } = useTranslation();
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="bodyStrong">
            {t('applications.own')}
          </Text>
          <ApplicationStatusTag application={application} />
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            application.role,
            t('offers.sentOn', { date: formatDate(application.createdAt) }),
          )}
        </Text>
      </Column>
      {application.note !== '' && (
        <Text variant="small" color="textSecondary">
          {application.note}
        </Text>
      )}
    </Card>
  );
}

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [withdrawApplication] = useWithdrawApplicationMutation();

  function confirmWithdrawal() {
    openSheet(
      <ConfirmSheet
        icon={Undo}
        isDestructive
        title={t('applications.withdraw.title')}
        message={t('applications.withdraw.message')}
        confirmLabel={t('common.withdraw')}
        onConfirm={() => withdrawApplication({ applicationId }).unwrap()}
      />,
    );
  }

  return (
    <Button
      label={t('applications.withdraw.action')}
      variant="secondary"
      requiresConnection
      onPress={confirmWithdrawal}
    />
  );
}
