import type { ImageStyle } from 'expo-image';

import { tones } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { Photo, type PhotoSize } from '../photos/Photo';
import { Icon } from '../primitives/Icon';
import { TintedCover } from '../primitives/TintedCover';
import { type Category, getCategoryAppearance } from './categories';

interface CoverSource {
  url: string | null | undefined;
  category: Category | null;
}

interface ListingCoverProps extends CoverSource {
  photoSize: PhotoSize;
  iconSize?: number;
  style: Pick<ImageStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;
}

/** A listing's cover photo, or its category's tinted cover if it has none. */
export function ListingCover({
  url,
  category,
  photoSize,
  iconSize = 48,
  style,
}: ListingCoverProps) {
  const { icon, tone } = getCategoryAppearance(category);
  const categoryCover = (
    <TintedCover tone={tone} style={style}>
      <Icon icon={icon} size={iconSize} color={tones[tone].foreground} />
    </TintedCover>
  );
  if (!url) return categoryCover;
  return <Photo url={url} size={photoSize} fallback={categoryCover} style={style} />;
}

export function ListingThumbnail({ size = 64, ...source }: CoverSource & { size?: number }) {
  const style = { width: size, height: size, borderRadius: Math.min(radius.photo, size / 4) };
  return <ListingCover {...source} photoSize="small" iconSize={size * 0.42} style={style} />;
}
