import History from 'lucide-react-native/icons/rotate-ccw';
import { createContext, type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/useTranslation';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Banner } from '../feedback/Banner';
import { SkeletonBlock } from '../feedback/Skeleton';
import { ActionBar } from '../layout/ActionBar';
import { Column } from '../primitives/Flex';

export const ScrollToFieldContext = createContext<(field: ViewInstance) => void>(() => {});

type FormContentProps = PropsWithChildren<{
  /** The buttons of the action bar, which stays above the keyboard. */
  actions: ReactNode;
  /** The result of useDraftForm, to offer discarding a restored draft. */
  form?: { isDraftRestored: boolean; discardDraft: () => void };
}>;

/** The scrolling body of a form screen. */
export function FormContent({ actions, form, children }: FormContentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  function scrollToField(field: ViewInstance) {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
    );
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {form?.isDraftRestored && (
            <Banner
              icon={History}
              message={t('common.form.draftRestored')}
              action={{ label: t('common.form.discardDraft'), onPress: form.discardDraft }}
            />
          )}
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </ScrollToFieldContext>
  );
}

export function FormSkeleton() {
  return (
    <View style={styles.content}>
      {[50, 50, 96, 50].map((height, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
