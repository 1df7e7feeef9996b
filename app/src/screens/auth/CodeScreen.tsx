import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSendSignInCodeMutation, useVerifySignInCodeMutation } from '../../api/account';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { showToast } from '../../components/feedback/toast';
import { useErrorToast } from '../../components/feedback/useErrorToast';
import { FieldError } from '../../components/forms/FieldFrame';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/primitives/Flex';
import { IconTile } from '../../components/primitives/IconTile';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { getInlineError } from './inlineError';
import { formatCountdown, useCountdown } from './useCountdown';

// Keeps the error and the resend button below the input above the keyboard.
const KEYBOARD_OFFSET = 2 * size.button;

export function CodeScreen({ route, navigation }: RootScreenProps<'Code'>) {
  const { email, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(resendAfterSeconds);
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode, { error, isLoading, reset: clearError }] = useVerifySignInCodeMutation();
  const inlineError = getInlineError(error);

  async function submitCode(completeCode: string) {
    const result = await verifySignInCode({ signInRequest: { email, code: completeCode } });
    if (result.data) await dispatch(startSession(result.data));
    else if (!getInlineError(result.error)) showErrorToast(result.error);
  }

  function changeCode(nextCode: string) {
    if (isLoading || nextCode === code) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode() {
    const response = await sendSignInCode({ codeRequest: { email } }).unwrap();
    restartCountdown(response.resendAfterSeconds);
    changeCode('');
    showToast('success', t('auth.code.resent'));
  }

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <IconTile icon={MailOpen} size={64} />
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Column>
          <Text color="textSecondary">{t('auth.code.instruction')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </Column>
        <CodeInput code={code} isInvalid={inlineError !== undefined} onChange={changeCode} />
        <FieldError message={inlineError} />
        <Row wrap gap="sm" justify="space-between">
          {remainingSeconds > 0 ? (
            <Text variant="small" color="textSecondary">
              {t('auth.code.resendIn', { time: formatCountdown(remainingSeconds) })}
            </Text>
          ) : (
            <TextButton label={t('auth.code.resend')} requiresConnection onPress={resendCode} />
          )}
          <TextButton label={t('auth.code.changeEmail')} onPress={navigation.goBack} />
        </Row>
        {code.length === CODE_LENGTH && !inlineError && (
          <Button
            label={t('auth.code.signIn')}
            requiresConnection
            isLoading={isLoading}
            onPress={() => submitCode(code)}
          />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
