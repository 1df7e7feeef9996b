import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../components/layout/BackButton';
import { PhotoBadge } from '../../components/photos/PhotoBadge';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoStatusBar } from '../../components/photos/PhotoStatusBar';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>) {
  const { urls, initialIndex, isPrivate } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <PhotoStatusBar />
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <BackButton isModal variant="onPhoto" />
      </View>
      <PhotoPager
        urls={urls}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderPhoto={(url, index) => (
          <ZoomablePhoto
            url={url}
            label={t('common.photoPosition', { position: index + 1, total: urls.length })}
            viewport={{ width, height }}
            isPrivate={isPrivate}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      {urls.length > 1 && (
        <PhotoBadge
          label={`${currentIndex + 1} / ${urls.length}`}
          style={{ top: insets.top + spacing.xl, right: spacing.lg }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  closeButton: { position: 'absolute', zIndex: 1, left: spacing.lg },
}));
