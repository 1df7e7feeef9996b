import { useNavigation } from '@react-navigation/native';
import Expand from 'lucide-react-native/icons/expand';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MenuSheet } from '../sheets/MenuSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import { Photo } from './Photo';
import { PhotoBadge } from './PhotoBadge';
import { UploadOverlay } from './UploadOverlay';
import { usePhotoField } from './usePhotoField';
import { usePickPhotos } from './usePickPhotos';

const MIN_TILE_SIZE = 76;
const TILE_GAP = spacing.sm;

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxCount: number;
}

/** Picks and uploads photos. Its value is a `string[]`: the photos' URLs, with the cover first. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  maxCount,
}: PhotoFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const pickPhotos = usePickPhotos();
  const { photos, errorMessage, focusRef, addPhotos, retryUpload, removePhoto, movePhotoToStart } =
    usePhotoField({ control, name });
  const isSingle = maxCount === 1;
  const isEmpty = photos.length === 0;
  const addLabel = t(isSingle ? 'photos.addOne' : 'photos.addSeveral');
  const tileSize = getTileSize(useWindowDimensions().width);
  const tileStyle = [
    styles.tile,
    isSingle ? styles.wideTile : { width: tileSize, height: tileSize },
  ];

  function openPhotoMenu(uri: string, index: number) {
    const viewerParams = { urls: photos.map((photo) => photo.uri), initialIndex: index };
    openSheet(
      <MenuSheet
        items={[
          index > 0 && {
            label: t('photos.makeCover'),
            icon: Star,
            onPress: () => movePhotoToStart(uri),
          },
          {
            label: t('photos.view'),
            icon: Expand,
            onPress: () => navigation.navigate('PhotoViewer', viewerParams),
          },
          {
            label: t('photos.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => removePhoto(uri),
          },
        ]}
      />,
    );
  }

  return (
    <FieldFrame
      label={label}
      hint={
        isSingle
          ? undefined
          : t('common.form.itemCount', { current: photos.length, total: maxCount })
      }
      error={errorMessage}
      focusRef={focusRef}
    >
      <Row wrap style={styles.grid}>
        {photos.length < maxCount && (
          <Touchable
            aria-label={addLabel}
            onPress={() => pickPhotos(maxCount - photos.length, addPhotos)}
            style={[tileStyle, isEmpty && styles.fullWidth]}
          >
            <Icon icon={ImagePlus} color="textSecondary" />
            {isEmpty && (
              <Text variant="smallStrong" color="textSecondary">
                {addLabel}
              </Text>
            )}
          </Touchable>
        )}
        {/* With the index as key and no recycling key, a local photo stays until its URL loads. */}
        {photos.map((photo, index) => (
          <View key={index} style={tileStyle}>
            <Touchable
              aria-label={t('common.photoPosition', { position: index + 1, total: photos.length })}
              disabled={photo.status !== 'uploaded'}
              onPress={() => openPhotoMenu(photo.uri, index)}
              style={StyleSheet.absoluteFill}
            >
              <Photo
                url={photo.uri}
                size={isSingle ? 'medium' : 'small'}
                recyclingKey={null}
                style={styles.photo}
              />
            </Touchable>
            {index === 0 && !isSingle && photo.status === 'uploaded' && (
              <PhotoBadge label={t('photos.cover')} variant="micro" style={styles.coverBadge} />
            )}
            <UploadOverlay photo={photo} onRetry={() => retryUpload(photo.uri)} />
            <Touchable
              aria-label={t('photos.removeAt', { position: index + 1 })}
              hitSlop={(size.touchTarget - size.icon) / 2}
              onPress={() => removePhoto(photo.uri)}
              style={styles.removeButton}
            >
              <Icon icon={X} size={size.iconTiny} color="onPhotoControl" />
            </Touchable>
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

function getTileSize(screenWidth: number): number {
  const rowWidth = screenWidth - 2 * SCREEN_PADDING + TILE_GAP;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIZE + TILE_GAP));
  return Math.floor(rowWidth / columnCount) - TILE_GAP;
}

const useStyles = createStyles((colors) => ({
  grid: { gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  wideTile: { width: '100%', aspectRatio: 2.2 },
  fullWidth: { width: '100%' },
  photo: { flex: 1 },
  coverBadge: { left: spacing.xs, bottom: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: (size.icon - size.iconTiny) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
  },
}));
