import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';

import { useDeleteAccountMutation, useGetDeletionSummaryQuery } from '../../api/accountDeletion';
import { getErrorCode } from '../../api/errors';
import { Button } from '../../components/controls/Button';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { showToast } from '../../components/feedback/toast';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { CardList } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount, useAppDispatch } from '../../store/hooks';
import { eraseLocalData } from '../../store/session';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const summaryQuery = useGetDeletionSummaryQuery();

  return (
    <Screen>
      <QueryState query={summaryQuery} skeleton={<DetailSkeleton />}>
        {(summary) => (
          <>
            <ScrollContent>
              <Text role="heading" variant="title">
                {t('settings.deletion.title')}
              </Text>
              <Text color="textSecondary">{t('settings.deletion.introduction')}</Text>
              <DeletionEffects summary={summary} />
              <CardList>
                <ListRow
                  icon={UserX}
                  title={t('settings.deletion.erased.title')}
                  subtitle={t('settings.deletion.erased.description')}
                />
                <ListRow
                  icon={MessageCircle}
                  title={t('settings.deletion.kept.title')}
                  subtitle={t('settings.deletion.kept.description')}
                />
              </CardList>
            </ScrollContent>
            <ActionBar>
              <Button
                label={t('settings.deletion.action')}
                variant="danger"
                requiresConnection
                onPress={() => openSheet(<DeleteAccountSheet />)}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function DeleteAccountSheet() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  async function deleteAccountAndLocalData() {
    const { error } = await deleteAccount();
    // Deletion revokes the token, so another request's 401 can arrive before this response.
    if (error && getErrorCode(error) !== 'session_changed') throw error;
    await dispatch(eraseLocalData());
    if (!error) showToast('success', t('settings.deletion.done'));
  }

  return (
    <ConfirmSheet
      icon={Trash}
      isDestructive
      title={t('settings.deletion.confirmTitle')}
      message={t('settings.deletion.confirmMessage', { email })}
      confirmLabel={t('settings.deletion.confirm')}
      onConfirm={deleteAccountAndLocalData}
    />
  );
}
