import { LANGUAGE_OPTIONS } from '../../i18n/language';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/preferences';
import { OptionsSheet } from '../sheets/OptionsSheet';

export function LanguageSheet() {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionsSheet
      title={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={(value) => dispatch(languageSelected(value))}
    />
  );
}
