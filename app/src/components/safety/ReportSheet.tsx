import { useController } from 'react-hook-form';

import type { ReportTargetType } from '../../api/generated';
import { API_LIMITS } from '../../api/generatedLimits';
import { useCreateReportMutation } from '../../api/reports';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { showToast } from '../feedback/toast';
import { FieldFrame } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';
import { useDraftForm } from '../forms/useDraftForm';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetProvider';

const REASONS = ['spam', 'scam', 'offensive', 'misleading', 'other'] as const;

interface ReportValues {
  reason: (typeof REASONS)[number] | null;
  details: string;
}

const DEFAULT_VALUES: ReportValues = { reason: null, details: '' };

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  onReported?: () => void;
}

export function ReportSheet({ targetType, targetId, onReported }: ReportSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [createReport] = useCreateReportMutation();
  const form = useDraftForm({ draftKey: `report:${targetId}`, defaultValues: DEFAULT_VALUES });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('common.form.choiceRequired'), deps: ['details'] },
  });
  // The API takes one text: the chosen reason on its first line, then the details.
  const reasonLine = field.value ? `${t(`safety.report.reasons.${field.value}`)}\n` : '';

  const sendReport = form.createSubmitHandler(async ({ details }, idempotencyKey) => {
    const reason = `${reasonLine}${details.trim()}`.trim();
    await createReport({
      'Idempotency-Key': idempotencyKey,
      reportCreateRequest: { targetType, targetId, reason },
    }).unwrap();
    closeSheet();
    showToast('success', t('safety.report.sent'));
    onReported?.();
  });

  return (
    <Sheet
      title={t('safety.report.title')}
      footer={
        <Button
          label={t('safety.report.action')}
          variant="danger"
          requiresConnection
          onPress={sendReport}
        />
      }
    >
      <Text color="textSecondary">{t('safety.report.message')}</Text>
      <FieldFrame label={t('common.reason')} error={fieldState.error?.message}>
        <Row wrap gap="sm">
          {REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`safety.report.reasons.${reason}`)}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        control={form.control}
        name="details"
        label={t('safety.report.details')}
        placeholder={field.value === 'other' ? undefined : t('common.form.optional')}
        limits={{
          minLength: field.value === 'other' ? 1 : 0,
          maxLength: API_LIMITS.ReportCreateRequest.reason.maxLength - reasonLine.length,
        }}
        multiline
      />
    </Sheet>
  );
}
