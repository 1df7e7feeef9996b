import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { size as sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = sizes.icon, color = 'text', isFilled }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
