import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const HIT_SLOP = (size.touchTarget - size.chip) / 2;
const MAX_TRUNCATED_WIDTH = 232;

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** Shows only `icon`; screen readers still announce `label`. */
  isIconOnly?: boolean;
  /** Limits the width and ends a longer `label` with an ellipsis, for text that users enter. */
  isTruncated?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, isIconOnly, isTruncated, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isTruncated && styles.truncated]}
    >
      {icon && <Icon icon={icon} size={size.iconSmall} color={color} />}
      {!isIconOnly && (
        <Text
          variant={isSelected ? 'smallStrong' : 'small'}
          color={color}
          numberOfLines={isTruncated ? 1 : undefined}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent has the screen padding. */
export function ChipScroller({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.chip,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  truncated: { maxWidth: MAX_TRUNCATED_WIDTH },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -HIT_SLOP,
  },
  scrollerContent: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: HIT_SLOP,
  },
}));
