import { type Tone, tones } from '../../theme/colors';
import { size as sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Column } from './Flex';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = sizes.touchTarget }: IconTileProps) {
  const { background, foreground } = tones[tone];
  const backgroundColor = useColors()[background];

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={size * 0.48} color={foreground} />
    </Column>
  );
}
