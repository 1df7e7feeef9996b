import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyles } from '../../theme/createStyles';
import { radius, SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ToastType } from './toast';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => <ToastBar icon={CircleCheck} {...params} />,
  error: (params) => <ToastBar icon={CircleAlert} {...params} />,
  offline: (params) => <ToastBar icon={WifiOff} {...params} />,
  notification: (params) => <ToastBar icon={Bell} {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS, and would cover the action bar there.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

function ToastBar({
  icon,
  text1,
  isVisible,
  hide,
  onPress,
}: ToastConfigParams<unknown> & { icon: IconComponent }) {
  const styles = useStyles();

  function handlePress() {
    hide();
    onPress();
  }

  return (
    <Touchable
      role="alert"
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={handlePress}
      style={styles.bar}
    >
      <Icon icon={icon} size={size.iconMedium} color="textInverse" />
      <Text variant="smallStrong" color="textInverse" fill>
        {text1}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_PADDING,
    padding: spacing.lg,
    borderRadius: radius.photo,
    backgroundColor: colors.text,
  },
}));
