import { useUnblockUserMutation } from '../../api/blocks';
import type { SendRestriction } from '../../api/generated';
import { Button } from '../../components/controls/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { Column } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';

interface SendRestrictionBarProps {
  restriction: SendRestriction;
  participantId: string;
}

/** Replaces the composer with the reason why the user cannot write. */
export function SendRestrictionBar({ restriction, participantId }: SendRestrictionBarProps) {
  const { t } = useTranslation();
  const [unblockUser] = useUnblockUserMutation();

  return (
    <ActionBar>
      <Column fill gap="md">
        <Text variant="small" color="textSecondary" align="center">
          {t(`chat.restriction.${restriction}`)}
        </Text>
        {restriction === 'blocked' && (
          <Button
            label={t('chat.restriction.unblock')}
            variant="secondary"
            isCompact
            requiresConnection
            onPress={() => unblockUser({ userId: participantId }).unwrap()}
          />
        )}
      </Column>
    </ActionBar>
  );
}
