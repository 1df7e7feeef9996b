import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import { useDeleteEquipmentMutation, useUpdateEquipmentMutation } from '../../api/equipment';
import type { ApiError } from '../../api/errors';
import type { EquipmentResponse, ServiceResponse } from '../../api/generated';
import { useDeleteServiceMutation, useUpdateServiceMutation } from '../../api/services';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItems } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetProvider';

type PausableListing = ServiceResponse | EquipmentResponse;

/** Returns what the owner can do with `listing`, both as functions and as `menuItems`. */
export function useOwnerActions(listing: PausableListing, onDeleted?: () => void) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { openEditor, updateActive, deleteListing } = useListingOperations(listing);

  async function setActive(active: boolean) {
    await updateActive(active).unwrap();
    showToast('success', t(active ? 'listings.resume.done' : 'listings.pause.done'));
  }

  const pauseListing = () => setActive(false);
  const resumeListing = () => setActive(true);

  function handleDeletion() {
    showToast('success', t(`listings.delete.${listing.listingType}.done`));
    onDeleted?.();
  }

  function handleDeletionError(error: ApiError) {
    if (error.code !== 'active_bookings_exist' || !listing.active) throw error;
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
    {
      label: t('common.edit'),
      icon: Pencil,
      requiresConnection: true,
      onPress: openEditor,
    },
    listing.active && {
      label: t('listings.pause.action'),
      icon: Pause,
      requiresConnection: true,
      onPress: pauseListing,
    },
    !listing.active && {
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

function useListingOperations({ id, listingType }: PausableListing) {
  const navigation = useNavigation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService] = useDeleteServiceMutation();
  const [updateEquipment] = useUpdateEquipmentMutation();
  const [deleteEquipment] = useDeleteEquipmentMutation();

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
  }
}
