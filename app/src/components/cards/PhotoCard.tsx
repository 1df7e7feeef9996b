import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import type { Category } from '../listings/categories';
import { ListingCover } from '../listings/ListingCover';
import type { PhotoSize } from '../photos/Photo';
import { Column } from '../primitives/Flex';
import { Touchable } from '../primitives/Touchable';
import { FavoriteButton } from './FavoriteButton';

const OVERLAY_INSET = 10;

export const COVER_FORMATS = {
  wide: { aspectRatio: 5 / 3, photoSize: 'medium' },
  banner: { aspectRatio: 35 / 18, photoSize: 'medium' },
  /** Half of the screen's width. */
  tile: { aspectRatio: 9 / 8, photoSize: 'small' },
} as const satisfies Record<string, { aspectRatio: number; photoSize: PhotoSize }>;

export type CoverFormat = keyof typeof COVER_FORMATS;

type PhotoCardProps = PropsWithChildren<{
  listing: { id: string; category?: Category };
  format: CoverFormat;
  coverUrl: string | null | undefined;
  /** Shown on the cover, opposite the favorite button. */
  badge?: ReactNode;
  onPress: () => void;
}>;

/** A borderless card: a cover with a favorite button, and `children` as its lines of text. */
export function PhotoCard({ listing, format, coverUrl, badge, onPress, children }: PhotoCardProps) {
  const { aspectRatio, photoSize } = COVER_FORMATS[format];

  return (
    <View>
      <Touchable onPress={onPress} style={styles.content}>
        <ListingCover
          url={coverUrl}
          category={listing.category ?? null}
          photoSize={photoSize}
          style={{ width: '100%', aspectRatio, borderRadius: radius.photo }}
        />
        <Column gap="xxs">{children}</Column>
        {badge && (
          <View aria-hidden style={styles.badge}>
            {badge}
          </View>
        )}
      </Touchable>
      {/* A sibling of the card's button, because VoiceOver cannot reach a nested one. */}
      <View style={styles.favoriteButton}>
        {/* The key keeps a recycled card from inheriting a running toggle. */}
        <FavoriteButton key={listing.id} listingId={listing.id} variant="onCard" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  badge: { position: 'absolute', top: OVERLAY_INSET, left: OVERLAY_INSET },
  favoriteButton: { position: 'absolute', top: OVERLAY_INSET, right: OVERLAY_INSET },
});
