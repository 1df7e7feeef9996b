import type { PropsWithChildren } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../controls/Button';
import type { IconComponent } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetProvider';

export interface Question {
  icon: IconComponent;
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" where that would be ambiguous, as when the action itself cancels. */
  dismissLabel?: string;
  isDestructive?: boolean;
  requiresConnection?: boolean;
}

type ConfirmSheetProps = PropsWithChildren<Question & { onConfirm: () => unknown }>;

/** Asks before an action, and closes once `onConfirm` settles. */
export function ConfirmSheet({ onConfirm, ...props }: ConfirmSheetProps) {
  const closeSheet = useCloseSheet();
  return (
    <QuestionSheet {...props} onConfirm={() => Promise.resolve(onConfirm()).finally(closeSheet)} />
  );
}

/** The layout of a ConfirmSheet, for a sheet that decides by itself when to close. */
export function QuestionSheet({
  icon,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive,
  requiresConnection = true,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  // Above the keyboard of a small phone, the icon and two buttons leave no room for a field.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible) && children !== undefined;

  return (
    <Sheet
      title={title}
      illustration={
        !isTyping && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={56} />
      }
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresConnection={requiresConnection}
            onPress={onConfirm}
          />
          {!isTyping && (
            <Button
              label={dismissLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={closeSheet}
            />
          )}
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
