import { Image, type ImageProps } from 'expo-image';

import { duration } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** `small` suits up to half of the screen's width, `medium` a full-width card. */
export type PhotoSize = 'small' | 'medium' | 'full';

export function getPhotoUrl(url: string, size: PhotoSize): string {
  return size === 'full' ? url : url.replace(/\.jpg$/, `.${size}.webp`);
}

export function Photo({
  url,
  size,
  style,
  ...imageProps
}: ImageProps & { url: string; size: PhotoSize }) {
  const backgroundColor = useColors().surfaceMuted;
  return (
    <Image
      source={getPhotoUrl(url, size)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={duration.medium}
      style={[{ backgroundColor }, style]}
      {...imageProps}
    />
  );
}
