import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton, type IconButtonVariant } from '../controls/IconButton';

export function BackButton({
  isModal,
  variant,
}: {
  isModal?: boolean;
  variant?: IconButtonVariant;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? X : ArrowLeft}
      label={t(isModal ? 'common.close' : 'common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
