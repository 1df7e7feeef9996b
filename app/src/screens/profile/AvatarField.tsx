import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { FieldFrame, type FieldProps } from '../../components/forms/FieldFrame';
import { UploadOverlay } from '../../components/photos/UploadOverlay';
import { usePhotoField } from '../../components/photos/usePhotoField';
import { usePickPhotos } from '../../components/photos/usePickPhotos';
import { Row } from '../../components/primitives/Flex';
import { Avatar } from '../../components/users/Avatar';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { radius } from '../../theme/tokens';

const AVATAR_SIZE = 96;

/** A photo field for the user's avatar. Its value is a `string[]` of at most one URL. */
export function AvatarField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const account = useAccount();
  const pickPhotos = usePickPhotos();
  const {
    photos: [photo],
    errorMessage,
    focusRef,
    addPhotos,
    retryUpload,
    removePhoto,
  } = usePhotoField({ control, name });

  function replacePhoto(uris: string[]) {
    if (photo) removePhoto(photo.uri);
    return addPhotos(uris);
  }

  return (
    <FieldFrame label={label} error={errorMessage} focusRef={focusRef}>
      <Row gap="lg">
        <View style={styles.avatar}>
          <Avatar user={{ ...account, avatarUrl: photo?.uri ?? null }} size={AVATAR_SIZE} />
          {photo && <UploadOverlay photo={photo} onRetry={() => retryUpload(photo.uri)} />}
        </View>
        <Row fill wrap gap="sm">
          <Button
            label={t(photo ? 'profile.editor.changePhoto' : 'photos.addOne')}
            icon={Camera}
            variant="secondary"
            isCompact
            onPress={() => pickPhotos(1, replacePhoto)}
          />
          {photo && (
            <IconButton
              icon={Trash}
              label={t('photos.remove')}
              variant="outlined"
              onPress={() => removePhoto(photo.uri)}
            />
          )}
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', borderRadius: radius.pill },
});
