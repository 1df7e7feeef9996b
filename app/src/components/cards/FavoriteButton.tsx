import * as Haptics from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import {
  useAddFavoriteMutation,
  useIsFavorite,
  useRemoveFavoriteMutation,
} from '../../api/favorites';
import { useTranslation } from '../../i18n/useTranslation';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { opacity, radius, size } from '../../theme/tokens';
import { useAction } from '../controls/useAction';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  /** Beside the floating buttons of a detail screen. */
  onPhoto: {
    diameter: size.touchTarget,
    iconSize: size.iconMedium,
    color: 'onPhotoControl',
    favoriteColor: 'favorite',
  },
  onCard: {
    diameter: size.chip,
    iconSize: size.iconMedium,
    color: 'onPhotoControl',
    favoriteColor: 'favorite',
  },
  plain: {
    diameter: size.touchTarget,
    iconSize: size.icon,
    color: 'text',
    favoriteColor: 'dangerText',
  },
} as const satisfies Record<string, Record<string, number | ColorName>>;

interface FavoriteButtonProps {
  listingId: string;
  variant?: keyof typeof VARIANTS;
}

export function FavoriteButton({ listingId, variant = 'onPhoto' }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFavorite = useIsFavorite(listingId);
  const [addFavorite] = useAddFavoriteMutation();
  const [removeFavorite] = useRemoveFavoriteMutation();
  const { diameter, iconSize, color, favoriteColor } = VARIANTS[variant];

  function toggleFavorite() {
    void Haptics.selectionAsync();
    return (isFavorite ? removeFavorite : addFavorite)({ listingId }).unwrap();
  }

  const { runAction, isUnavailable } = useAction({
    onPress: toggleFavorite,
    requiresConnection: true,
  });

  return (
    <Touchable
      aria-label={t(isFavorite ? 'cards.removeFavorite' : 'cards.addFavorite')}
      hitSlop={(size.touchTarget - diameter) / 2}
      onPress={runAction}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        variant !== 'plain' && styles.onPhoto,
      ]}
    >
      <View style={isUnavailable && styles.unavailable}>
        <Icon
          icon={Heart}
          size={iconSize}
          color={isFavorite ? favoriteColor : color}
          isFilled={isFavorite}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  onPhoto: { backgroundColor: colors.photoControl },
  unavailable: { opacity: opacity.disabled },
}));
