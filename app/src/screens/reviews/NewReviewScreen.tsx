import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { ReviewStateResponse } from '../../api/generated';
import { API_LIMITS } from '../../api/generatedLimits';
import {
  type Engagement,
  useCreateReviewMutation,
  useGetReviewStateQuery,
} from '../../api/reviews';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { QueryState } from '../../components/feedback/QueryState';
import { showToast } from '../../components/feedback/toast';
import { FormContent, FormSkeleton } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { Screen } from '../../components/layout/Screen';
import { CardList } from '../../components/primitives/Card';
import type { StarRating } from '../../components/reviews/Stars';
import { UserRow } from '../../components/users/UserRow';
import { useTranslation } from '../../i18n/useTranslation';
import type { RootScreenProps } from '../routes';
import { RatingField } from './RatingField';

export function NewReviewScreen({ route }: RootScreenProps<'NewReview'>) {
  const { t } = useTranslation();
  const stateQuery = useGetReviewStateQuery(route.params);

  return (
    <Screen title={t('reviews.form.title')} isModal>
      <QueryState query={stateQuery} skeleton={<FormSkeleton />}>
        {(state) => <ReviewForm engagement={route.params} state={state} />}
      </QueryState>
    </Screen>
  );
}

function ReviewForm({ engagement, state }: { engagement: Engagement; state: ReviewStateResponse }) {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const [createReview] = useCreateReviewMutation();
  const form = useDraftForm<{ rating: StarRating | null; text: string }>({
    draftKey: `review:${engagement.engagementId}`,
    defaultValues: { rating: null, text: '' },
  });

  const submitReview = form.createSubmitHandler(async ({ rating, text }, idempotencyKey) => {
    // Validation has required `rating`.
    const review = { rating: rating!, text };
    await createReview({ engagement, idempotencyKey, review }).unwrap();
    showToast('success', t('reviews.form.sent'));
    navigation.goBack();
  });

  return (
    <FormContent
      form={form}
      actions={<Button label={t('reviews.form.send')} requiresConnection onPress={submitReview} />}
    >
      <CardList>
        <UserRow user={state.subject} />
      </CardList>
      <RatingField control={form.control} name="rating" label={t('reviews.question')} />
      <TextField
        control={form.control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.textPlaceholder')}
        limits={API_LIMITS.ReviewCreateRequest.text}
        multiline
      />
      {state.deadline !== null && (
        <Banner
          icon={EyeOff}
          message={t('reviews.form.publicationRule', { date: formatDate(state.deadline) })}
        />
      )}
    </FormContent>
  );
}
