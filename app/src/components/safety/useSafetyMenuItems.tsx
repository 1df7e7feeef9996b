import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { useBlockUserMutation } from '../../api/blocks';
import type { ReportTargetType, UserSummary } from '../../api/generated';
import { useCreateReportMutation } from '../../api/reports';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItem } from '../sheets/MenuSheet';
import { ReasonSheet } from '../sheets/ReasonSheet';
import { useOpenSheet } from '../sheets/SheetProvider';

/** `onReported` runs once the target is hidden, for instance to leave its screen. */
export function useReportMenuItem(
  targetType: ReportTargetType,
  targetId: string,
  onReported?: () => void,
): MenuItem {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [createReport] = useCreateReportMutation();

  async function sendReport(reason: string) {
    await createReport({ reportCreateRequest: { targetType, targetId, reason } }).unwrap();
    showToast('success', t('safety.report.sent'));
    onReported?.();
  }

  return {
    label: t('safety.report.action'),
    icon: Flag,
    requiresConnection: true,
    onPress: () =>
      openSheet(
        <ReasonSheet
          draftKey={`report:${targetId}`}
          icon={Flag}
          title={t('safety.report.title')}
          message={t('safety.report.message')}
          confirmLabel={t('safety.report.action')}
          onConfirm={sendReport}
        />,
      ),
  };
}

export function useBlockMenuItem(
  user: Pick<UserSummary, 'id' | 'displayName'>,
  onBlocked?: () => void,
): MenuItem {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [blockUser] = useBlockUserMutation();

  return {
    label: t('safety.block.action'),
    icon: Ban,
    isDestructive: true,
    requiresConnection: true,
    onPress: () =>
      openSheet(
        <ConfirmSheet
          icon={Ban}
          isDestructive
          title={t('safety.block.title', { name: user.displayName })}
          message={t('safety.block.message')}
          confirmLabel={t('safety.block.action')}
          onConfirm={() => blockUser({ userId: user.id }).unwrap().then(onBlocked)}
        />,
      ),
  };
}
