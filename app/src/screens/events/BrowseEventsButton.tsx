import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/controls/Button';
import { useTranslation } from '../../i18n/useTranslation';

export function BrowseEventsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('events.browse')}
      variant="solid"
      isCompact
      onPress={() =>
        navigation.navigate('Home', { screen: 'Discover', params: { listingType: 'event' } })
      }
    />
  );
}
