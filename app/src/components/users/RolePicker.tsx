import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Role } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { size } from '../../theme/tokens';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';
import { OPTIONAL_ROLES, ROLE_APPEARANCES } from './roles';

export function RolePicker({
  roles,
  onChange,
}: {
  roles: Role[];
  onChange: (roles: Role[]) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="md">
      <Card>
        <RoleDescription role="client">
          <Tag label={t('account.roles.alwaysOn')} />
        </RoleDescription>
      </Card>
      {OPTIONAL_ROLES.map((role) => {
        const isChecked = roles.includes(role);
        const toggledRoles = isChecked ? roles.filter((other) => other !== role) : [...roles, role];
        return (
          <Card
            key={role}
            role="checkbox"
            aria-checked={isChecked}
            style={isChecked && styles.checkedCard}
            onPress={() => onChange(toggledRoles)}
          >
            <RoleDescription role={role}>
              <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
                {isChecked && <Icon icon={Check} size={size.iconSmall} color="textInverse" />}
              </View>
            </RoleDescription>
          </Card>
        );
      })}
    </Column>
  );
}

function RoleDescription({ role, children }: PropsWithChildren<{ role: Role }>) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Row gap="md">
      <IconTile {...ROLE_APPEARANCES[role]} size={isNarrowWindow ? 32 : 48} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{t(`account.roles.${role}.title`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`account.roles.${role}.description`)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  checkedCard: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  checkbox: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: 8,
  },
  checkedCheckbox: { borderColor: colors.text, backgroundColor: colors.text },
}));
