import X from 'lucide-react-native/icons/x';

import { size } from '../../theme/tokens';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** The × at the end of a field. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={(size.touchTarget - size.iconMedium) / 2}
      onPress={onPress}
    >
      <Icon icon={X} size={size.iconMedium} color="textMuted" />
    </Touchable>
  );
}
