import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues, UseControllerReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { size } from '../../theme/tokens';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ClearButton } from './ClearButton';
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
  /** Replaces the chevron with a × while a value is chosen. */
  onClear?: () => void;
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
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const color = valueText ? 'text' : 'textMuted';
  const isClearable = onClear !== undefined && Boolean(valueText);

  return (
    <View>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        onPress={onPress}
        style={[inputStyles.box, isInvalid && inputStyles.invalid, isClearable && styles.clearable]}
      >
        {icon && <Icon icon={icon} size={size.iconMedium} color={color} />}
        <Text color={color} fill>
          {valueText || placeholder}
        </Text>
        {hasChevron && !isClearable && <Icon icon={ChevronDown} size={size.iconMedium} />}
      </Touchable>
      {/* A sibling of the picker's button, because VoiceOver cannot reach a nested one. */}
      {isClearable && (
        <View style={styles.clearButton}>
          <ClearButton label={t('common.form.clearField', { label })} onPress={onClear} />
        </View>
      )}
    </View>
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

const styles = StyleSheet.create({
  clearable: { paddingRight: size.field },
  clearButton: {
    position: 'absolute',
    right: 0,
    width: size.field,
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
