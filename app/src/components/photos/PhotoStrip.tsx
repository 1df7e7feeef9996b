import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { Photo } from './Photo';
import { useTranslation } from '../../i18n/useTranslation';
import { radius, SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Touchable } from '../primitives/Touchable';

/** A row of thumbnails that open the full-screen viewer. */
export function PhotoStrip({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (urls.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('common.photoPosition', { position: index + 1, total: urls.length })}
          onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
        >
          <Photo url={url} size="small" style={styles.photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  photo: { width: 110, height: 110, borderRadius: radius.photo },
});
