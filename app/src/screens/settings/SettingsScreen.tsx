import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { LanguageSheet } from '../../components/account/LanguageSheet';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { CardList } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount, useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';
import { NotificationPreferences } from './NotificationPreferences';
import { RolesSheet } from './RolesSheet';

export function SettingsScreen() {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { email, roles } = useAccount();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <PushPermissionBanner />
        <Section variant="label" title={t('settings.account')}>
          <CardList>
            <ListRow
              icon={Globe}
              title={t('account.language')}
              trailing={<SettingValue text={LANGUAGE_NAMES[language]} />}
              hasChevron
              onPress={() => openSheet(<LanguageSheet />)}
            />
            <ListRow
              icon={IdCard}
              title={t('settings.roles.title')}
              trailing={
                <SettingValue
                  text={roles.map((role) => t(`account.roles.${role}.name`)).join(', ')}
                />
              }
              hasChevron
              onPress={() => openSheet(<RolesSheet />)}
            />
            <ListRow
              icon={Ban}
              title={t('settings.blocked.title')}
              hasChevron
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          </CardList>
        </Section>
        <Section variant="label" title={t('notifications.title')}>
          <NotificationPreferences />
        </Section>
        <CardList>
          <ListRow
            icon={LifeBuoy}
            title={t('settings.help.title')}
            hasChevron
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon={LogOut}
            title={t('settings.signOut.action')}
            onPress={() => openSheet(<SignOutSheet />)}
          />
          <ListRow
            icon={Trash}
            color="dangerText"
            title={t('settings.deletion.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CardList>
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.signedInAs', { email })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function SettingValue({ text }: { text: string }) {
  return (
    <Text variant="small" color="textSecondary" align="right" style={styles.value}>
      {text}
    </Text>
  );
}

function SignOutSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      icon={LogOut}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      requiresConnection={false}
      onConfirm={() => dispatch(signOut())}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
