import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { FieldPhoto } from './usePhotoField';

/** Covers a photo with the progress or failure of its upload. */
export function UploadOverlay({ photo, onRetry }: { photo: FieldPhoto; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round((photo.progress ?? 0) * 100);

  switch (photo.status) {
    case 'uploaded':
      return null;
    case 'uploading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.overlay}
        >
          <Text variant="captionStrong" color="onPhotoScrim">
            {percent}%
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      );
    case 'failed':
      return (
        <Touchable aria-label={t('photos.retryUpload')} onPress={onRetry} style={styles.overlay}>
          <OverlayLabel icon={RotateCw} label={t('photos.retry')} />
        </Touchable>
      );
    case 'unavailable':
      return (
        <View accessible style={styles.overlay}>
          <OverlayLabel icon={ImageOff} label={t('photos.unavailable')} />
        </View>
      );
  }
}

function OverlayLabel({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <>
      <Icon icon={icon} size={size.iconMedium} color="onPhotoScrim" />
      <Text variant="micro" color="onPhotoScrim" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    backgroundColor: colors.photoScrim,
  },
  track: {
    width: '60%',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  bar: { height: 4, backgroundColor: colors.accent },
}));
