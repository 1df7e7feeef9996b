import Search from 'lucide-react-native/icons/search';

import type { ListingType } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { ClearButton } from '../../../components/forms/ClearButton';
import { Input } from '../../../components/forms/Input';
import { Column } from '../../../components/primitives/Flex';
import { useTranslation } from '../../../i18n/useTranslation';

interface SearchFieldProps {
  listingType: ListingType;
  text: string;
  onChangeText: (text: string) => void;
  onStartEditing: () => void;
  /** Called on the return key, and when the field loses focus with text in it. */
  onFinishEditing: () => void;
  onClear: () => void;
}

export function SearchField({
  listingType,
  text,
  onChangeText,
  onStartEditing,
  onFinishEditing,
  onClear,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const label = t(`discover.search.${listingType}`);
  const hasText = text !== '';

  return (
    <Column fill>
      <Input
        aria-label={label}
        placeholder={label}
        icon={Search}
        isPill
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={API_LIMITS.WorkSearchQuery.query.maxLength}
        value={text}
        onChangeText={onChangeText}
        onFocus={onStartEditing}
        onBlur={hasText ? onFinishEditing : undefined}
        onSubmitEditing={onFinishEditing}
        trailing={hasText && <ClearButton label={t('discover.clearSearch')} onPress={onClear} />}
      />
    </Column>
  );
}
