import { ScrollView, StyleSheet } from 'react-native';

import { radius, SCREEN_PADDING, spacing } from '../../theme/tokens';
import { PhotoLink } from './PhotoLink';

/** A row of thumbnails that open the full-screen viewer. */
export function PhotoStrip({ urls, isPrivate }: { urls: string[]; isPrivate?: boolean }) {
  if (urls.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {urls.map((url, index) => (
        <PhotoLink key={url} urls={urls} index={index} isPrivate={isPrivate} style={styles.photo} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  photo: { width: 110, height: 110, borderRadius: radius.photo },
});
