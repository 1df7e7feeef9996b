import type { ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

/** A short label on top of a photo; `style` gives its offsets. */
export function PhotoBadge({
  label,
  variant = 'captionStrong',
  style,
}: { label: string; variant?: TextVariant } & Pick<ViewProps, 'style'>) {
  return (
    <Row style={[useStyles().badge, style]}>
      <Text variant={variant} color="onPhotoScrim" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    maxWidth: '90%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
}));
