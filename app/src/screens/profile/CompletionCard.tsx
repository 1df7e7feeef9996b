import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '../../components/controls/Chip';
import { Card } from '../../components/primitives/Card';
import { Row } from '../../components/primitives/Flex';
import { ProgressSteps } from '../../components/primitives/ProgressSteps';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';

export type OptionalProfileField = 'avatarUrl' | 'bio' | 'skills' | 'portfolio';

const CLIENT_FIELDS: OptionalProfileField[] = ['avatarUrl', 'bio'];
const PERFORMER_FIELDS: OptionalProfileField[] = [...CLIENT_FIELDS, 'skills', 'portfolio'];

/** Prompts for the empty fields of the user's profile, until none is left. */
export function CompletionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const fields = account.roles.includes('performer') ? PERFORMER_FIELDS : CLIENT_FIELDS;
  const emptyFields = fields.filter((field) => !account[field]?.length);
  if (emptyFields.length === 0) return null;

  // The name and city from onboarding count as the first step.
  const totalCount = fields.length + 1;
  const completedCount = totalCount - emptyFields.length;
  const progressText = t('profile.completion.progress', { completedCount, totalCount });

  return (
    <Card>
      <Row gap="sm">
        <Text role="heading" variant="bodyStrong" fill>
          {t('profile.completion.title')}
        </Text>
        <Text aria-hidden variant="caption" color="textMuted">
          {progressText}
        </Text>
      </Row>
      <ProgressSteps label={progressText} completedCount={completedCount} totalCount={totalCount} />
      <Row wrap gap="sm">
        {emptyFields.map((field) => (
          <Chip
            key={field}
            label={t(`profile.fields.${field}`)}
            icon={Plus}
            onPress={() => navigation.navigate('EditProfile', { focusedField: field })}
          />
        ))}
      </Row>
    </Card>
  );
}
