import { useNavigation } from '@react-navigation/native';
import type { ImageProps } from 'expo-image';

import { useTranslation } from '../../i18n/useTranslation';
import { Touchable } from '../primitives/Touchable';
import { Photo, type PhotoSize } from './Photo';

interface PhotoLinkProps extends Pick<ImageProps, 'style'> {
  urls: string[];
  index: number;
  size?: PhotoSize;
  isPrivate?: boolean;
}

/** Shows the photo at `index`, and opens all of `urls` in the full-screen viewer. */
export function PhotoLink({ urls, index, size = 'small', isPrivate, style }: PhotoLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.photoPosition', { position: index + 1, total: urls.length })}
      onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index, isPrivate })}
    >
      <Photo url={urls[index]!} size={size} isPrivate={isPrivate} style={style} />
    </Touchable>
  );
}
