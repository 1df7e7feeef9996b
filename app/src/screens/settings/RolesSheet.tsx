import { useState } from 'react';

import { useUpdateAccountMutation } from '../../api/account';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/toast';
import { Text } from '../../components/primitives/Text';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { RolePicker } from '../../components/users/RolePicker';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';

export function RolesSheet() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [roles, setRoles] = useState(useAccount().roles);
  const [updateAccount] = useUpdateAccountMutation();

  async function saveRoles() {
    await updateAccount({ accountUpdateRequest: { roles } }).unwrap();
    closeSheet();
    showToast('success', t('common.saved'));
  }

  return (
    <Sheet
      title={t('settings.roles.title')}
      footer={<Button label={t('common.save')} requiresConnection onPress={saveRoles} />}
    >
      <Text color="textSecondary">{t('settings.roles.message')}</Text>
      <RolePicker roles={roles} onChange={setRoles} />
    </Sheet>
  );
}
