import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TagIcon from 'lucide-react-native/icons/tag';
import { type Control, useController } from 'react-hook-form';

import type { Role } from '../../api/generated';
import { API_LIMITS } from '../../api/generatedLimits';
import { CityField } from '../../components/cities/CityField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { CardList } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { RolePicker } from '../../components/users/RolePicker';
import { LANGUAGE_OPTIONS } from '../../i18n/language';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/preferences';

export interface OnboardingValues {
  displayName: string;
  city: string;
  roles: Role[];
}

const PUSH_BENEFITS = [
  { name: 'offers', icon: TagIcon, tone: 'accent' },
  { name: 'messages', icon: MessageCircle, tone: 'info' },
  { name: 'bookings', icon: CalendarCheck, tone: 'success' },
] as const;

export function ProfileStep({ control }: { control: Control<OnboardingValues> }) {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('account.name')}
        placeholder={t('account.namePlaceholder')}
        limits={API_LIMITS.AccountUpdateRequest.displayName}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <CityField control={control} name="city" />
      <FieldFrame label={t('account.language')}>
        <SegmentedControl
          segments={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => dispatch(languageSelected(value))}
        />
      </FieldFrame>
    </>
  );
}

export function RolesStep({ control }: { control: Control<OnboardingValues> }) {
  const { value, onChange } = useController({ control, name: 'roles' }).field;
  return <RolePicker roles={value} onChange={onChange} />;
}

export function PushStep() {
  const { t } = useTranslation();
  return (
    <CardList>
      {PUSH_BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`auth.onboarding.push.${name}.title`)}
          subtitle={t(`auth.onboarding.push.${name}.description`)}
        />
      ))}
    </CardList>
  );
}
