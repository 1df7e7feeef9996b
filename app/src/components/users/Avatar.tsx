import UserIcon from 'lucide-react-native/icons/user';

import type { UserSummary } from '../../api/generated';
import { type Tone, tones } from '../../theme/colors';
import { radius, size as sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Photo } from '../photos/Photo';
import { Column } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'info', 'danger'];

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'> & { isDeleted?: boolean };
  size?: number;
}

export function Avatar({ user, size = sizes.touchTarget }: AvatarProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: radius.pill };
  const initials = user.isDeleted ? '' : getInitials(user.displayName);
  const { background, foreground } = tones[user.isDeleted ? 'neutral' : selectTone(user.id)];
  const placeholder = (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Text
          variant="bodyStrong"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={UserIcon} size={size * 0.46} color={foreground} />
      )}
    </Column>
  );
  if (!user.avatarUrl) return placeholder;
  return <Photo url={user.avatarUrl} size="small" fallback={placeholder} style={shape} />;
}

function getInitials(displayName: string): string {
  const firstLetters = displayName.split(' ').flatMap((word) => word.match(/\p{L}/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function selectTone(userId: string): Tone {
  return AVATAR_TONES[userId.charCodeAt(0) % AVATAR_TONES.length] ?? 'accent';
}
