import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import type { ProjectResponse } from '../../../api/generated';
import {
  useConfirmProjectMutation,
  useMarkProjectDoneMutation,
  useReopenProjectMutation,
} from '../../../api/projects';
import { Button } from '../../../components/controls/Button';
import { showToast } from '../../../components/feedback/toast';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

export function ProjectActionBar({ project }: { project: ProjectResponse }) {
  const isClient = useAccount().id === project.clientId;
  if (isClient && project.status === 'done_pending')
    return <ClientActionBar projectId={project.id} />;
  if (!isClient && project.status === 'active')
    return <PerformerActionBar projectId={project.id} />;
  if (isClient && project.status === 'cancelled' && !project.order.isDeleted)
    return <OrderActionBar orderId={project.orderId} />;
  return null;
}

/** A cancellation reopens the order, where the client can hire someone else. */
function OrderActionBar({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ActionBar>
      <Button
        label={t('projects.viewOrder')}
        onPress={() => navigation.navigate('OrderDetail', { orderId }, { pop: true })}
      />
    </ActionBar>
  );
}

function PerformerActionBar({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const [markProjectDone] = useMarkProjectDoneMutation();

  async function requestConfirmation() {
    await markProjectDone({ projectId }).unwrap();
    showToast('success', t('projects.markDone.done'));
  }

  return (
    <ActionBar>
      <Button
        label={t('projects.markDone.action')}
        requiresConnection
        onPress={requestConfirmation}
      />
    </ActionBar>
  );
}

function ClientActionBar({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [confirmProject] = useConfirmProjectMutation();
  const [reopenProject] = useReopenProjectMutation();

  async function rejectCompletion() {
    await reopenProject({ projectId }).unwrap();
    showToast('success', t('projects.reopen.done'));
  }

  async function completeProject() {
    await confirmProject({ projectId }).unwrap();
    showToast('success', t('projects.confirm.done'));
  }

  function confirmCompletion() {
    openSheet(
      <ConfirmSheet
        icon={CircleCheck}
        title={t('projects.confirm.title')}
        message={t('projects.confirm.message')}
        confirmLabel={t('projects.confirm.action')}
        onConfirm={completeProject}
      />,
    );
  }

  return (
    <ActionBar>
      <Button
        label={t('projects.reopen.action')}
        variant="secondary"
        requiresConnection
        onPress={rejectCompletion}
      />
      <Button label={t('projects.confirm.action')} requiresConnection onPress={confirmCompletion} />
    </ActionBar>
  );
}
