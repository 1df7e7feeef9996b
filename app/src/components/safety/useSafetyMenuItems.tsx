import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { useBlockUserMutation } from '../../api/blocks';
import type { ReportTargetType, UserSummary } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItem } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import { ReportSheet } from './ReportSheet';
import { useCloseUserScreens } from './useCloseUserScreens';

/** `onReported` runs once the target is hidden, for instance to leave its screen. */
export function useReportMenuItem(
  targetType: ReportTargetType,
  targetId: string,
  onReported?: () => void,
): MenuItem {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeUserScreens = useCloseUserScreens();

  function handleReported() {
    onReported?.();
    if (targetType === 'user') closeUserScreens(targetId);
  }

  return {
    label: t('safety.report.action'),
    icon: Flag,
    requiresConnection: true,
    onPress: () =>
      openSheet(
        <ReportSheet targetType={targetType} targetId={targetId} onReported={handleReported} />,
      ),
  };
}

export function useBlockMenuItem(user: Pick<UserSummary, 'id' | 'displayName'>): MenuItem {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [blockUser] = useBlockUserMutation();
  const closeUserScreens = useCloseUserScreens();

  async function confirmBlock() {
    await blockUser({ userId: user.id }).unwrap();
    showToast('success', t('safety.block.done'));
    closeUserScreens(user.id);
  }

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
          onConfirm={confirmBlock}
        />,
      ),
  };
}
