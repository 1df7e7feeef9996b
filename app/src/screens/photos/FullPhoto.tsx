import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Photo, type PhotoSize } from '../../components/photos/Photo';
import { Column } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useColors } from '../../theme/useColors';
import type { Dimensions } from './zoom';

// Offline, a smaller version may still be in the image cache.
const SIZES_BY_PREFERENCE: PhotoSize[] = ['full', 'medium', 'small'];

interface FullPhotoProps {
  url: string;
  label: string;
  isPrivate?: boolean;
  onLoad: (dimensions: Dimensions) => void;
}

/** Shows the largest version of a photo that loads, uncropped. */
export function FullPhoto({ url, label, isPrivate, onLoad }: FullPhotoProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [failureCount, setFailureCount] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const photoSize = SIZES_BY_PREFERENCE[failureCount];

  if (!photoSize) {
    return (
      <Column fill gap="lg" align="center" justify="center">
        <Icon icon={ImageOff} size={48} color="onPhotoScrim" />
        <Text color="onPhotoScrim" align="center">
          {t('photos.loadFailed')}
        </Text>
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          onPress={() => setFailureCount(0)}
        />
      </Column>
    );
  }
  return (
    <>
      {!isLoaded && (
        <ActivityIndicator color={colors.onPhotoScrim} style={StyleSheet.absoluteFill} />
      )}
      <Photo
        url={url}
        size={photoSize}
        isPrivate={isPrivate}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source: { width, height } }) => {
          setIsLoaded(true);
          onLoad({ width, height });
        }}
        onError={() => setFailureCount(failureCount + 1)}
        style={styles.photo}
      />
    </>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'transparent' } });
