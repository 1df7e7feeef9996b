import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Icon, type IconComponent } from '../primitives/Icon';
import { MAX_FONT_SCALE } from '../primitives/Text';

export type InputProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInputInstance>;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** The shape of a search field. */
  isPill?: boolean;
};

// Without an `onSubmitEditing` of its own, the return key moves to the next input.
const NEXT_INPUT_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function Input({
  icon,
  leading,
  trailing,
  isInvalid,
  isPill,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const colors = useColors();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isPill && styles.pill,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} size={size.iconMedium} color="textMuted" />}
      {leading}
      <TextInput
        {...(inputProps.multiline ? undefined : NEXT_INPUT_PROPS)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  pill: {
    borderColor: colors.border,
    borderRadius: radius.pill,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  focused: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `inset 0 0 0 1px ${colors.dangerText}` },
  // A line height would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
