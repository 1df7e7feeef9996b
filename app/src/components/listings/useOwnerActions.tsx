import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';

import type { ProfileListing } from './listingContent';
import { useDeleteEquipmentMutation, useUpdateEquipmentMutation } from '../../api/equipment';
import type { ApiError } from '../../api/errors';
import { useDeleteEventMutation } from '../../api/events';
import { useDeleteServiceMutation, useUpdateServiceMutation } from '../../api/services';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItems } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetProvider';

/** Returns what the owner can do with `listing`, both as functions and as `menuItems`. */
export function useOwnerActions(listing: ProfileListing, onDeleted?: () => void) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { openEditor, updateActive, deleteListing } = useListingOperations(listing);
  const isActive = 'active' in listing && listing.active;
  const isPaused = 'active' in listing && !listing.active;
  const isCancelled = listing.listingType === 'event' && listing.status === 'cancelled';

  async function setActive(active: boolean) {
    await updateActive?.(active).unwrap();
    showToast('success', t(active ? 'listings.resume.done' : 'listings.pause.done'));
  }

  const pauseListing = () => setActive(false);
  const resumeListing = () => setActive(true);

  function handleDeletion() {
    showToast('success', t(`listings.delete.${listing.listingType}.done`));
    onDeleted?.();
  }

  function handleDeletionError(error: ApiError) {
    if (error.code !== 'active_bookings_exist' || !isActive) throw error;
    openSheet(
      <ConfirmSheet
        icon={Pause}
        title={t('listings.pause.insteadTitle')}
        message={error.message}
        confirmLabel={t('listings.pause.action')}
        onConfirm={pauseListing}
      />,
    );
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmSheet
        icon={Trash}
        isDestructive
        title={t(`listings.delete.${listing.listingType}.title`)}
        message={t(`listings.delete.${listing.listingType}.message`)}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteListing().unwrap().then(handleDeletion, handleDeletionError)}
      />,
    );
  }

  const menuItems: MenuItems = [
    !isCancelled && {
      label: t('common.edit'),
      icon: Pencil,
      requiresConnection: true,
      onPress: openEditor,
    },
    isActive && {
      label: t('listings.pause.action'),
      icon: Pause,
      requiresConnection: true,
      onPress: pauseListing,
    },
    isPaused && {
      label: t('listings.resume.action'),
      icon: Play,
      requiresConnection: true,
      onPress: resumeListing,
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      requiresConnection: true,
      onPress: confirmDeletion,
    },
  ];

  return { menuItems, openEditor, resumeListing };
}

function useListingOperations({ id, listingType }: ProfileListing) {
  const navigation = useNavigation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService] = useDeleteServiceMutation();
  const [updateEquipment] = useUpdateEquipmentMutation();
  const [deleteEquipment] = useDeleteEquipmentMutation();
  const [deleteEvent] = useDeleteEventMutation();

  switch (listingType) {
    case 'service':
      return {
        openEditor: () => navigation.navigate('EditService', { serviceId: id }),
        updateActive: (active: boolean) =>
          updateService({ serviceId: id, serviceUpdateRequest: { active } }),
        deleteListing: () => deleteService({ serviceId: id }),
      };
    case 'equipment':
      return {
        openEditor: () => navigation.navigate('EditEquipment', { equipmentId: id }),
        updateActive: (active: boolean) =>
          updateEquipment({ equipmentId: id, equipmentUpdateRequest: { active } }),
        deleteListing: () => deleteEquipment({ equipmentId: id }),
      };
    case 'event':
      return {
        openEditor: () => navigation.navigate('EditEvent', { eventId: id }),
        deleteListing: () => deleteEvent({ eventId: id }),
      };
  }
}
