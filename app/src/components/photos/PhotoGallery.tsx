import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { PhotoBadge } from './PhotoBadge';
import { PhotoLink } from './PhotoLink';
import { PhotoPager } from './PhotoPager';

/** Swipeable photos at the top of a listing, which open the full-screen viewer. */
export function PhotoGallery({ urls, height }: { urls: string[]; height: number }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View style={{ height }}>
      <PhotoPager
        urls={urls}
        onIndexChange={setCurrentIndex}
        renderPhoto={(_url, index) => (
          <PhotoLink urls={urls} index={index} size="medium" style={{ height }} />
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
