import { API_LIMITS } from '../../api/generatedLimits';
import { useTranslation } from '../../i18n/useTranslation';
import { TextField } from '../forms/TextField';
import { useDraftForm } from '../forms/useDraftForm';
import { type Question, QuestionSheet } from './ConfirmSheet';
import { useCloseSheet } from './SheetProvider';

type ReasonSheetProps = Question & {
  draftKey: string;
  onConfirm: (reason: string) => Promise<unknown>;
};

/** Asks before a destructive action that needs a written reason. */
export function ReasonSheet({ draftKey, onConfirm, ...question }: ReasonSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useDraftForm({ draftKey, defaultValues: { reason: '' } });

  const submitReason = form.createSubmitHandler(async ({ reason }) => {
    await onConfirm(reason);
    closeSheet();
  });

  return (
    <QuestionSheet
      isDestructive
      dismissLabel={t('common.back')}
      {...question}
      onConfirm={submitReason}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        limits={API_LIMITS.CancelRequest.reason}
        multiline
      />
    </QuestionSheet>
  );
}
