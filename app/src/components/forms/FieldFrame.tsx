import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  Children,
  type PropsWithChildren,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
} from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { ScrollToFieldContext } from './FormContent';

const MIN_FIELD_WIDTH = 150;

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

type FieldFrameProps = PropsWithChildren<{
  label: string;
  /** Shown opposite the label, such as a counter. */
  hint?: string;
  error?: string;
  /** Takes `field.ref` of a field without a text input, so that the form scrolls to its error. */
  focusRef?: Ref<{ focus: () => void }>;
}>;

/** The label above a field's control and the error below it. */
export function FieldFrame({ label, hint, error, focusRef, children }: FieldFrameProps) {
  const scrollToField = use(ScrollToFieldContext);
  const frameRef = useRef<ViewInstance>(null);
  useImperativeHandle(focusRef, () => ({
    focus() {
      if (frameRef.current) scrollToField(frameRef.current);
    },
  }));

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <Row gap="sm">
        <Text variant="smallStrong" fill>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Row>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} size={size.iconSmall} color="dangerText" />
      <Text variant="small" color="dangerText" fill>
        {message}
      </Text>
    </Row>
  );
}

/** Puts fields side by side, or one below the other if they would get too narrow. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexBasis }}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.sm } });
