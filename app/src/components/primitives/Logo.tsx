import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '../../theme/useColors';

export function Logo({ size }: { size: number }) {
  const { accent, onAccent } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Path d="M33 11a13 13 0 0 0 0 26zM31 53a13 13 0 0 0 0-26z" fill={onAccent} />
      <Circle cx={41.5} cy={17} r={5} fill={onAccent} />
      <Circle cx={22.5} cy={47} r={5} fill={onAccent} />
    </Svg>
  );
}
