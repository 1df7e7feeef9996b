import { Image, type ImageProps } from 'expo-image';

import { useAppSelector } from '../../store/hooks';
import { duration } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** `small` suits up to half of the screen's width, `medium` a full-width card. */
export type PhotoSize = 'small' | 'medium' | 'full';

/** Distinguishes a photo on the server from a file on the device. */
export function isRemoteUrl(uri: string): boolean {
  return /^https?:/.test(uri);
}

export function getPhotoUrl(url: string, size: PhotoSize): string {
  return size === 'full' || !isRemoteUrl(url) ? url : url.replace(/\.jpg$/, `.${size}.webp`);
}

interface PhotoProps extends ImageProps {
  url: string;
  size: PhotoSize;
  /** Sends the session token, which the photos of chats and reports require. */
  isPrivate?: boolean;
}

export function Photo({ url, size, isPrivate, style, ...imageProps }: PhotoProps) {
  const backgroundColor = useColors().surfaceMuted;
  const token = useAppSelector((state) =>
    isPrivate && isRemoteUrl(url) ? state.auth.token : null,
  );
  return (
    <Image
      source={{
        uri: getPhotoUrl(url, size),
        headers: token ? { Authorization: `Bearer ${token}` } : undefined,
      }}
      recyclingKey={url}
      // The disk cache would keep a private photo after sign-out.
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      transition={duration.medium}
      style={[{ backgroundColor }, style]}
      {...imageProps}
    />
  );
}
