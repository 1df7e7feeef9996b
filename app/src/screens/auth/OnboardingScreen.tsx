import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUpdateAccountMutation } from '../../api/account';
import { useRequestPushPermissionMutation } from '../../api/push';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { FormContent } from '../../components/forms/FormContent';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { ScreenFrame } from '../../components/layout/Screen';
import { useHardwareBack } from '../../components/layout/useHardwareBack';
import { Column, Row } from '../../components/primitives/Flex';
import { ProgressSteps } from '../../components/primitives/ProgressSteps';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';
import { spacing } from '../../theme/tokens';
import { type OnboardingValues, ProfileStep, PushStep, RolesStep } from './OnboardingSteps';

const STEPS = ['profile', 'roles', 'push'] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [requestPushPermission] = useRequestPushPermissionMutation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateAccountMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'profile';
  const form = useDraftForm<OnboardingValues>({
    draftKey: 'onboarding',
    defaultValues: { displayName: '', city: '', roles: ['client'] },
  });

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const showNextStep = form.handleSubmit(() => setStepIndex(stepIndex + 1));
  const completeOnboarding = form.createSubmitHandler((values) =>
    updateAccount({ accountUpdateRequest: values }).unwrap(),
  );
  useHardwareBack(showPreviousStep, stepIndex > 0);

  const actions =
    step === 'push' ? (
      <>
        <Button
          label={t('auth.onboarding.push.skip')}
          variant="secondary"
          requiresConnection
          onPress={completeOnboarding}
        />
        <Button
          label={t('auth.onboarding.push.allow')}
          requiresConnection
          onPress={() => requestPushPermission().then(completeOnboarding)}
        />
      </>
    ) : (
      <Button label={t('common.continue')} onPress={showNextStep} />
    );

  return (
    <ScreenFrame>
      <Row style={styles.header}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={stepIndex > 0 ? showPreviousStep : () => dispatch(signOut())}
        />
      </Row>
      <FormContent key={step} actions={actions}>
        <ProgressSteps
          label={t('auth.onboarding.progress', { position: stepIndex + 1, total: STEPS.length })}
          completedCount={stepIndex + 1}
          totalCount={STEPS.length}
        />
        <Column gap="md" style={styles.introduction}>
          <Text role="heading" variant="title">
            {t(`auth.onboarding.${step}.title`)}
          </Text>
          <Text color="textSecondary">{t(`auth.onboarding.${step}.subtitle`)}</Text>
        </Column>
        {step === 'profile' && <ProfileStep control={form.control} />}
        {step === 'roles' && <RolesStep control={form.control} />}
        {step === 'push' && <PushStep />}
      </FormContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  introduction: { marginTop: spacing.sm },
});
