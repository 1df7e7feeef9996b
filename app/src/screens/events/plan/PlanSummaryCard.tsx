import type { EventPlanResponse } from '../../../api/generated';
import { Card } from '../../../components/primitives/Card';
import { Column, Row } from '../../../components/primitives/Flex';
import { ProgressSteps } from '../../../components/primitives/ProgressSteps';
import { Text } from '../../../components/primitives/Text';
import { useTranslation } from '../../../i18n/useTranslation';

// With more steps, the gaps between them would take most of the bar's width.
const MAX_STEP_COUNT = 20;

export function PlanSummaryCard({ plan }: { plan: EventPlanResponse }) {
  const { t, formatPrice } = useTranslation();
  const { confirmedCount, totalCount, agreedCost, pendingCost } = plan;
  const progressText = t('events.plan.confirmedCount', { confirmedCount, totalCount });
  const stepCount = Math.min(totalCount, MAX_STEP_COUNT);

  return (
    <Card>
      <Row wrap gap="md" justify="space-between">
        <Text variant="bodyStrong">{progressText}</Text>
        <Text variant="section">{formatPrice(agreedCost)}</Text>
      </Row>
      <Column gap="sm">
        <ProgressSteps
          label={progressText}
          completedCount={Math.floor((confirmedCount * stepCount) / totalCount)}
          totalCount={stepCount}
          color="successText"
        />
        <Text variant="caption" color="textMuted">
          {pendingCost > 0
            ? t('events.plan.agreedAndPending', { price: formatPrice(pendingCost) })
            : t('events.plan.agreed')}
        </Text>
      </Column>
    </Card>
  );
}
