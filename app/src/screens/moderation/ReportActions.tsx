import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import {
  type ModerationReport,
  useDismissReportMutation,
  useRemoveReportedContentMutation,
  useSuspendReportedUserMutation,
} from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { showToast } from '../../components/feedback/toast';
import { CardActions, Divider } from '../../components/primitives/Card';
import { Column } from '../../components/primitives/Flex';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme/tokens';

export function ReportActions({ report }: { report: ModerationReport }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [dismissReport] = useDismissReportMutation();

  async function dismissOpenReport() {
    await dismissReport({ reportId: report.id }).unwrap();
    showToast('success', t('moderation.decisions.dismissed'));
  }

  return (
    <>
      <CardActions>
        <Button
          label={t('moderation.dismiss')}
          variant="secondary"
          isCompact
          requiresConnection
          onPress={dismissOpenReport}
        />
        <Button
          label={t('moderation.remove.action')}
          variant="solid"
          isCompact
          requiresConnection
          onPress={() => openSheet(<RemoveContentSheet report={report} />)}
        />
      </CardActions>
      {!report.author.isDeleted && !report.isAuthorSuspended && (
        <Column style={styles.suspension}>
          <Divider />
          <TextButton
            label={t('moderation.suspend.action')}
            color="dangerText"
            requiresConnection
            onPress={() => openSheet(<SuspendUserSheet report={report} />)}
          />
        </Column>
      )}
    </>
  );
}

function RemoveContentSheet({ report }: { report: ModerationReport }) {
  const { t } = useTranslation();
  const [removeReportedContent] = useRemoveReportedContentMutation();

  async function removeContent() {
    await removeReportedContent({ reportId: report.id }).unwrap();
    showToast('success', t('moderation.decisions.content_removed'));
  }

  return (
    <ConfirmSheet
      icon={Trash}
      isDestructive
      title={t('moderation.remove.title')}
      message={t(
        report.targetType === 'user'
          ? 'moderation.remove.profileMessage'
          : 'moderation.remove.message',
      )}
      confirmLabel={t('moderation.remove.action')}
      onConfirm={removeContent}
    />
  );
}

function SuspendUserSheet({ report }: { report: ModerationReport }) {
  const { t } = useTranslation();
  const [suspendReportedUser] = useSuspendReportedUserMutation();

  async function suspendAuthor(reason: string) {
    await suspendReportedUser({ reportId: report.id, suspensionRequest: { reason } }).unwrap();
    showToast('success', t('moderation.decisions.user_suspended'));
  }

  return (
    <ReasonSheet
      draftKey={`suspension:${report.id}`}
      icon={Ban}
      title={t('moderation.suspend.title', { name: report.author.displayName })}
      message={t('moderation.suspend.message')}
      confirmLabel={t('moderation.suspend.action')}
      onConfirm={suspendAuthor}
    />
  );
}

// The button's touch target replaces the card's bottom padding.
const styles = StyleSheet.create({ suspension: { marginBottom: -spacing.lg } });
