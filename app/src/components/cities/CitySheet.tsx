import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { API_LIMITS } from '../../api/generatedLimits';
import { useTranslation } from '../../i18n/useTranslation';
import { FieldError } from '../forms/FieldFrame';
import { Input } from '../forms/Input';
import { validateText } from '../forms/TextField';
import { CardList } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetProvider';
import { findCitiesByPrefix, isKnownCity, useCities, useCityName } from './cityNames';

const MAX_SUGGESTION_COUNT = 12;

interface CitySheetProps {
  onSelect: (city: string) => void;
  /** Offers "All cities", which selects the empty string. */
  allowsAllCities?: boolean;
}

export function CitySheet({ onSelect, allowsAllCities }: CitySheetProps) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');

  const typedCity = text.trim();
  const error = validateText(typedCity, API_LIMITS.AccountUpdateRequest.city, t);
  const matches = findCitiesByPrefix(useCities(), text);
  const options = matches
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ ukName }) => ({ city: ukName, label: getCityName(ukName), icon: MapPin }));
  if (allowsAllCities && !typedCity)
    options.unshift({ city: '', label: t('common.city.all'), icon: Globe });
  if (!error && !isKnownCity(matches, text)) {
    options.push({ city: typedCity, label: t('common.city.use', { city: typedCity }), icon: Plus });
  }

  function selectCity(city: string) {
    closeSheet();
    onSelect(city);
  }

  function selectBestMatch() {
    if (typedCity && options[0]) selectCity(options[0].city);
  }

  return (
    <Sheet title={t('common.city.label')} isFullHeight>
      <Input
        aria-label={t('common.city.search')}
        placeholder={t('common.city.search')}
        icon={Search}
        isPill
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectBestMatch}
      />
      {options.length > 0 ? (
        <CardList>
          {options.map(({ city, label, icon }) => (
            <ListRow key={city} title={label} icon={icon} onPress={() => selectCity(city)} />
          ))}
        </CardList>
      ) : (
        <FieldError message={typedCity && error} />
      )}
    </Sheet>
  );
}
