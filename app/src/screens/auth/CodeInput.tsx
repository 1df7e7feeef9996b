import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Digits that overflow the current code start a new one.
    const isNewCode = digits.length > CODE_LENGTH && digits.startsWith(code);
    onChange((isNewCode ? digits.slice(code.length) : digits).slice(0, CODE_LENGTH));
  }

  return (
    <View style={styles.container}>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={changeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginTop: spacing.md },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  currentBox: { borderWidth: 2, borderColor: colors.text },
  invalidBox: { borderWidth: 2, borderColor: colors.dangerText },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
