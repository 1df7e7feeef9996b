import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';

import { useGetSupportQuery } from '../../api/support';
import { useOpenLegalPage } from '../../components/account/useOpenLegalPage';
import { Button } from '../../components/controls/Button';
import { QueryState } from '../../components/feedback/QueryState';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { showToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Card, CardList } from '../../components/primitives/Card';
import { Column, Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Logo } from '../../components/primitives/Logo';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { size, spacing } from '../../theme/tokens';

const PAGES = [
  { name: 'support', icon: LifeBuoy },
  { name: 'terms', icon: FileText },
  { name: 'privacy', icon: Lock },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const supportQuery = useGetSupportQuery();

  return (
    <Screen title={t('settings.help.title')}>
      <ScrollContent>
        <QueryState query={supportQuery} skeleton={<SkeletonBlock height={190} />} isCompact>
          {({ email }) => <SupportCard email={email} />}
        </QueryState>
        <CardList>
          {PAGES.map(({ name, icon }) => (
            <ListRow
              key={name}
              role="link"
              icon={icon}
              title={t(`settings.help.pages.${name}`)}
              trailing={<Icon icon={ArrowUpRight} size={size.iconMedium} color="textMuted" />}
              onPress={() => openLegalPage(name)}
            />
          ))}
        </CardList>
        <Column align="center" gap="sm" style={styles.version}>
          <Logo size={size.touchTarget} />
          <Text variant="caption" color="textMuted">
            {t('settings.help.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

function SupportCard({ email }: { email: string }) {
  const { t } = useTranslation();

  async function contactSupport() {
    try {
      await openURL(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      await setStringAsync(email);
      showToast('success', t('settings.help.addressCopied'));
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Mail} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('settings.help.supportTitle')}</Text>
          <Text selectable variant="small" color="textMuted">
            {email}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="textSecondary">
        {t('settings.help.supportMessage')}
      </Text>
      <Button label={t('settings.help.contact')} isCompact onPress={contactSupport} />
    </Card>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.xl } });
