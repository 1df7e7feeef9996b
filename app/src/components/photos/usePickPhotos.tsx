import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import type { PhotoSource } from '../../services/photoService';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { MenuSheet } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetProvider';

type OnPicked = (uris: string[]) => unknown;

/**
 * Returns a function that offers the camera and the library. `onPicked` gets 1 to `maxCount` local
 * URIs, which `photoService.compressPhoto` has yet to compress.
 */
export function usePickPhotos() {
  const { t } = useTranslation();
  const { photoService, openSystemSettings } = useServices();
  const openSheet = useOpenSheet();

  function offerSystemSettings() {
    openSheet(
      <ConfirmSheet
        icon={Camera}
        title={t('photos.permission.title')}
        message={t('photos.permission.message')}
        confirmLabel={t('photos.permission.openSettings')}
        requiresConnection={false}
        onConfirm={openSystemSettings}
      />,
    );
  }

  return function pickPhotos(maxCount: number, onPicked: OnPicked): void {
    async function pickFromSource(source: PhotoSource) {
      const result = await photoService.pickPhotos(source, maxCount).catch(() => 'failed' as const);
      if (result === 'failed') showToast('error', t('photos.pickFailed'));
      else if (result === 'permissionDenied') offerSystemSettings();
      // The picker of older Android versions ignores the selection limit.
      else if (result.length > 0) await onPicked(result.slice(0, maxCount));
    }

    openSheet(
      <MenuSheet
        title={t(maxCount > 1 ? 'photos.addSeveral' : 'photos.addOne')}
        items={[
          { label: t('photos.library'), icon: Images, onPress: () => pickFromSource('library') },
          { label: t('photos.camera'), icon: Camera, onPress: () => pickFromSource('camera') },
        ]}
      />,
    );
  };
}
