import { useEffect } from 'react';

import { useUpdateAccountMutation } from '../../api/account';
import { API_LIMITS } from '../../api/generatedLimits';
import { CityField } from '../../components/cities/CityField';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/toast';
import { FormContent } from '../../components/forms/FormContent';
import { TagListField } from '../../components/forms/TagListField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/photos/PhotoField';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import type { RootScreenProps } from '../routes';
import { AvatarField } from './AvatarField';

const LIMITS = API_LIMITS.AccountUpdateRequest;

export function EditProfileScreen({ route, navigation }: RootScreenProps<'EditProfile'>) {
  const focusedField = route.params?.focusedField;
  const { t } = useTranslation();
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useDraftForm({
    draftKey: 'profile',
    defaultValues: {
      avatarUrl: account.avatarUrl ? [account.avatarUrl] : [],
      displayName: account.displayName,
      city: account.city,
      bio: account.bio ?? '',
      skills: account.skills,
      portfolio: account.portfolio,
    },
  });
  const { control, setFocus } = form;

  // Scrolling to a field needs its layout, which is final after the transition.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (focusedField && !data.closing) setFocus(focusedField);
      }),
    [focusedField, navigation, setFocus],
  );

  const saveProfile = form.createSubmitHandler(async (values) => {
    await updateAccount({
      accountUpdateRequest: { ...values, avatarUrl: values.avatarUrl[0] ?? null },
    }).unwrap();
    showToast('success', t('common.saved'));
    navigation.goBack();
  });

  return (
    <Screen title={t('profile.editor.title')} isModal>
      <FormContent
        form={form}
        actions={<Button label={t('common.save')} requiresConnection onPress={saveProfile} />}
      >
        <AvatarField control={control} name="avatarUrl" label={t('profile.fields.avatarUrl')} />
        <TextField
          control={control}
          name="displayName"
          label={t('account.name')}
          placeholder={t('account.namePlaceholder')}
          limits={LIMITS.displayName}
          autoCapitalize="words"
          autoComplete="name"
        />
        <CityField control={control} name="city" />
        <TextField
          control={control}
          name="bio"
          label={t('profile.fields.bio')}
          placeholder={t('profile.editor.bioPlaceholder')}
          limits={LIMITS.bio}
          multiline
        />
        <TagListField
          control={control}
          name="skills"
          label={t('profile.fields.skills')}
          placeholder={t('profile.editor.skillsPlaceholder')}
          limits={LIMITS.skills}
        />
        <PhotoField
          control={control}
          name="portfolio"
          label={t('profile.fields.portfolio')}
          maxCount={LIMITS.portfolio.maxItems}
        />
      </FormContent>
    </Screen>
  );
}
