import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo } from './Photo';
import { PhotoBadge } from './PhotoBadge';
import { PhotoPager } from './PhotoPager';
import { useTranslation } from '../../i18n/useTranslation';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Swipeable photos at the top of a listing, which open the full-screen viewer. */
export function PhotoGallery({ urls, height }: { urls: string[]; height: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View style={{ height }}>
      <PhotoPager
        urls={urls}
        onIndexChange={setCurrentIndex}
        renderPhoto={(url, index) => (
          <Pressable
            role="button"
            aria-label={t('common.photoPosition', { position: index + 1, total: urls.length })}
            onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
          >
            <Photo url={url} size="medium" style={{ height }} />
          </Pressable>
        )}
      />
      <LinearGradient
        colors={[colors.photoScrim, 'transparent']}
        style={[styles.statusBarScrim, { height: 2 * insets.top }]}
      />
      {urls.length > 1 && (
        <PhotoBadge label={`${currentIndex + 1} / ${urls.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  counter: { right: spacing.lg, bottom: radius.sheet + spacing.md },
});
