import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSendSignInCodeMutation } from '../../api/account';
import { getErrorCode } from '../../api/errors';
import { LanguageSheet } from '../../components/account/LanguageSheet';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { TextButton } from '../../components/controls/TextButton';
import { useAction } from '../../components/controls/useAction';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Input } from '../../components/forms/Input';
import { ScreenFrame } from '../../components/layout/Screen';
import { Row } from '../../components/primitives/Flex';
import { Logo } from '../../components/primitives/Logo';
import { Text } from '../../components/primitives/Text';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';
import { getInlineError } from './inlineError';
import { LegalNotice } from './LegalNotice';
import { WelcomeTiles } from './WelcomeTiles';

// Keeps the error and the button below the field above the keyboard.
const KEYBOARD_OFFSET = 2 * size.button + spacing.lg;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  const [email, setEmail] = useState('');
  const [sendSignInCode, { error, reset: clearError }] = useSendSignInCodeMutation();

  function openCodeScreen(resendAfterSeconds: number) {
    navigation.navigate('Code', { email: email.trim().toLowerCase(), resendAfterSeconds });
  }

  const requestCode = useAction({
    requiresConnection: true,
    async onPress() {
      const result = await sendSignInCode({ codeRequest: { email } });
      if (result.data) openCodeScreen(result.data.resendAfterSeconds);
      else if (!getInlineError(result.error)) throw result.error;
    },
  });

  function changeEmail(text: string) {
    setEmail(text);
    clearError();
  }

  return (
    <ScreenFrame>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Row gap="sm">
          <Logo size={34} />
          <Text variant="section" fill>
            Sprava
          </Text>
          <Chip
            icon={Globe}
            label={language === 'uk' ? 'УКР' : 'EN'}
            onPress={() => openSheet(<LanguageSheet />)}
          />
        </Row>
        <WelcomeTiles />
        <Headline />
        <Text color="textSecondary">{t('auth.welcome.subtitle')}</Text>
        <FieldFrame label={t('auth.welcome.email')} error={getInlineError(error)}>
          <Input
            aria-label={t('auth.welcome.email')}
            placeholder="name@example.com"
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            isInvalid={getInlineError(error) !== undefined}
            value={email}
            onChangeText={changeEmail}
            onSubmitEditing={requestCode.runAction}
          />
        </FieldFrame>
        <View>
          <Button
            label={t('auth.welcome.requestCode')}
            requiresConnection
            isLoading={requestCode.isRunning}
            onPress={requestCode.runAction}
          />
          {getErrorCode(error) === 'rate_limited' && (
            <TextButton label={t('auth.welcome.haveCode')} onPress={() => openCodeScreen(0)} />
          )}
        </View>
        <LegalNotice />
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

function Headline() {
  const { t } = useTranslation();
  const styles = useStyles();
  const headline = t('auth.welcome.headline');
  const words = headline.split(' ');

  return (
    <Row wrap accessible role="heading" aria-label={headline} style={styles.headline}>
      {words.slice(0, -1).map((word) => (
        <Text key={word} variant="display">
          {word}
        </Text>
      ))}
      <Text variant="display" color="onAccent" style={styles.highlight}>
        {words.at(-1)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
  },
  headline: { columnGap: 9 },
  highlight: { paddingHorizontal: spacing.sm, backgroundColor: colors.accent },
}));
