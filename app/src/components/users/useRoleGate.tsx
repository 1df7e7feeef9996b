import { useUpdateAccountMutation } from '../../api/account';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import { type OptionalRole, ROLE_APPEARANCES } from './roles';

/** Returns a function that runs `action`, first offering to turn on `role` if the user lacks it. */
export function useRoleGate() {
  const { t } = useTranslation();
  const { roles } = useAccount();
  const openSheet = useOpenSheet();
  const [updateAccount] = useUpdateAccountMutation();

  return function runWithRole(role: OptionalRole, action: () => void): void {
    if (roles.includes(role)) return action();
    openSheet(
      <ConfirmSheet
        icon={ROLE_APPEARANCES[role].icon}
        title={t('account.roles.gateTitle', { role: t(`account.roles.${role}.name`) })}
        message={t(`account.roles.${role}.gateMessage`)}
        confirmLabel={t('account.roles.turnOn')}
        onConfirm={() =>
          updateAccount({ accountUpdateRequest: { roles: [...roles, role] } })
            .unwrap()
            .then(action)
        }
      />,
    );
  };
}
