import { StyleSheet } from 'react-native';

import { useOpenLegalPage } from '../../components/account/useOpenLegalPage';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';

export function LegalNotice() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('auth.legal.prefix')} <LegalLink page="terms" /> {t('auth.legal.conjunction')}{' '}
      <LegalLink page="privacy" />.
    </Text>
  );
}

function LegalLink({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Text
      role="link"
      variant="caption"
      color="textMuted"
      style={styles.link}
      onPress={() => openLegalPage(page)}
    >
      {t(`auth.legal.${page}`)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
