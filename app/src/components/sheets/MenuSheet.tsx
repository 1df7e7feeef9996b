import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { opacity } from '../../theme/tokens';
import { IconButton, type IconButtonVariant } from '../controls/IconButton';
import { type ActionProps, useAction } from '../controls/useAction';
import { CardList } from '../primitives/Card';
import type { IconComponent } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet, useOpenSheet } from './SheetProvider';

export interface MenuItem extends ActionProps {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
}

/** `false` stands for an item that does not apply, as in `canEdit && editItem`. */
export type MenuItems = (MenuItem | false)[];

/** The "more" button of a header. It renders nothing if no item applies. */
export function MenuButton({ items, variant }: { items: MenuItems; variant?: IconButtonVariant }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  if (!items.some(Boolean)) return null;

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActions')}
      variant={variant}
      onPress={() => openSheet(<MenuSheet items={items} />)}
    />
  );
}

export function MenuSheet({ title, items }: { title?: string; items: MenuItems }) {
  return (
    <Sheet title={title}>
      <CardList>{items.map((item) => item && <MenuRow key={item.label} {...item} />)}</CardList>
    </Sheet>
  );
}

function MenuRow({ label, icon, isDestructive, requiresConnection, onPress }: MenuItem) {
  const closeSheet = useCloseSheet();
  const { runAction, isUnavailable } = useAction({
    requiresConnection,
    onPress() {
      closeSheet();
      return onPress();
    },
  });

  return (
    <View style={isUnavailable && { opacity: opacity.disabled }}>
      <ListRow
        title={label}
        icon={icon}
        color={isDestructive ? 'dangerText' : 'text'}
        onPress={runAction}
      />
    </View>
  );
}
