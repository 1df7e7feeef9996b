import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues, UseControllerReturn } from 'react-hook-form';

import { size } from '../../theme/tokens';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './Input';

interface PickerButtonProps {
  label: string;
  /** The chosen value as the user reads it. */
  valueText: string | undefined;
  placeholder: string;
  icon?: IconComponent;
  hasChevron?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasChevron,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  const styles = useInputStyles();
  const color = valueText ? 'text' : 'textMuted';

  return (
    <Touchable
      aria-label={`${label}: ${valueText || placeholder}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      {icon && <Icon icon={icon} size={size.iconMedium} color={color} />}
      <Text color={color} fill>
        {valueText || placeholder}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} size={size.iconMedium} />}
    </Touchable>
  );
}

/** A labelled PickerButton with the error of the form field `controller`. */
export function PickerField<Values extends FieldValues>({
  controller: { field, fieldState },
  ...buttonProps
}: PickerButtonProps & { controller: UseControllerReturn<Values> }) {
  const { ref } = field;
  return (
    <FieldFrame label={buttonProps.label} error={fieldState.error?.message} focusRef={ref}>
      <PickerButton {...buttonProps} isInvalid={fieldState.invalid} />
    </FieldFrame>
  );
}
