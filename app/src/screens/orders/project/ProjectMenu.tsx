import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TagIcon from 'lucide-react-native/icons/tag';

import type { ProjectResponse } from '../../../api/generated';
import { useCancelProjectMutation } from '../../../api/projects';
import { useCalendarMenuItem } from '../../../components/agenda/useCalendarMenuItem';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';

export function ProjectMenu({ project }: { project: ProjectResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [cancelProject] = useCancelProjectMutation();
  const calendarItem = useCalendarMenuItem('project', project.id);
  const isOngoing = project.status === 'active' || project.status === 'done_pending';

  function confirmCancellation() {
    openSheet(
      <ReasonSheet
        draftKey={`cancelProject:${project.id}`}
        icon={CircleX}
        title={t('projects.cancel.title')}
        message={t('projects.cancel.message')}
        confirmLabel={t('projects.cancel.action')}
        onConfirm={(reason) =>
          cancelProject({ projectId: project.id, cancelRequest: { reason } }).unwrap()
        }
      />,
    );
  }

  return (
    <MenuButton
      items={[
        isOngoing && project.date !== null && calendarItem,
        !project.order.isDeleted && {
          label: t('projects.viewOrder'),
          icon: ClipboardList,
          onPress: () => navigation.navigate('OrderDetail', { orderId: project.orderId }),
        },
        {
          label: t('projects.viewOffer'),
          icon: TagIcon,
          onPress: () => navigation.navigate('OfferDetail', { offerId: project.offerId }),
        },
        isOngoing && {
          label: t('projects.cancel.action'),
          icon: CircleX,
          isDestructive: true,
          requiresConnection: true,
          onPress: confirmCancellation,
        },
      ]}
    />
  );
}
