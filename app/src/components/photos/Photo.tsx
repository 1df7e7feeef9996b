import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useMemo, useState } from 'react';

import { useAppSelector, useIsOnline } from '../../store/hooks';
import { duration } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Column } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';

/** `small` suits up to half of the screen's width, `medium` a full-width card. */
export type PhotoSize = 'small' | 'medium' | 'full';

/** Distinguishes a photo on the server from a file on the device. */
export function isRemoteUrl(uri: string): boolean {
  return /^https?:/.test(uri);
}

function getPhotoUrl(url: string, size: PhotoSize): string {
  return size === 'full' || !isRemoteUrl(url) ? url : url.replace(/\.jpg$/, `.${size}.webp`);
}

interface PhotoProps extends ImageProps {
  url: string;
  size: PhotoSize;
  /** Sends the session token, which the photos of chats and reports require. */
  isPrivate?: boolean;
  /** Replaces a photo that fails to load, instead of the default icon. */
  fallback?: ReactElement;
}

export function Photo({ url, size, isPrivate, fallback, style, ...imageProps }: PhotoProps) {
  const backgroundColor = useColors().surfaceMuted;
  const token = useAppSelector((state) =>
    isPrivate && isRemoteUrl(url) ? state.auth.token : null,
  );
  const source = useMemo(
    () => ({
      uri: getPhotoUrl(url, size),
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [url, size, token],
  );
  // A recycled row or a restored connection changes the key, which starts a new attempt.
  const attemptKey = `${url}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  if (attemptKey === failedAttemptKey) {
    return (
      fallback ?? (
        <Column align="center" justify="center" style={[{ backgroundColor }, style]}>
          <Icon icon={ImageOff} color="textMuted" />
        </Column>
      )
    );
  }
  return (
    <Image
      testID="photo"
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={duration.medium}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={[{ backgroundColor }, style]}
      {...imageProps}
    />
  );
}
