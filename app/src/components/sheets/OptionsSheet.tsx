import Check from 'lucide-react-native/icons/check';

import { size } from '../../theme/tokens';
import { CardList } from '../primitives/Card';
import { Icon, type IconComponent } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetProvider';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface OptionsSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionsSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
}: OptionsSheetProps<Value>) {
  const closeSheet = useCloseSheet();

  function selectOption(option: Option<Value>) {
    closeSheet();
    onSelect(option.value);
  }

  return (
    <Sheet title={title}>
      <CardList>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            icon={option.icon}
            trailing={
              option.value === value && (
                <Icon icon={Check} size={size.iconMedium} color="accentText" />
              )
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
