import { randomUUID } from 'expo-crypto';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { TextInput } from 'react-native';

import { API_LIMITS } from '../../api/generatedLimits';
import { IconButton } from '../../components/controls/IconButton';
import { FieldError } from '../../components/forms/FieldFrame';
import { validateText } from '../../components/forms/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { usePickPhotos } from '../../components/photos/usePickPhotos';
import { Column, Row } from '../../components/primitives/Flex';
import { MAX_FONT_SCALE } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { draftDiscarded, draftSaved } from '../../store/drafts';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import type { OutgoingMessage } from '../../store/unsentMessages';
import { createStyles } from '../../theme/createStyles';
import { size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { useEmitTyping } from './typing';
import { useSendMessages } from './useSendMessages';

const TEXT_LIMITS = API_LIMITS.MessageSendRequest.text;
const MAX_PHOTO_COUNT = 4;
const MAX_INPUT_HEIGHT = 120;

function selectDraftText(state: RootState, draftKey: string): string {
  return String(state.drafts.byKey[draftKey]?.values.text ?? '');
}

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const store = useAppStore();
  const pickPhotos = usePickPhotos();
  const sendMessages = useSendMessages();
  const emitTyping = useEmitTyping(conversationId);
  const draftKey = `message:${conversationId}`;
  const draftText = useAppSelector((state) => selectDraftText(state, draftKey));
  const error = validateText(draftText, { maxLength: TEXT_LIMITS.maxLength }, t);

  function saveDraft(text: string) {
    store.dispatch(
      text ? draftSaved({ key: draftKey, values: { text } }) : draftDiscarded(draftKey),
    );
    if (text) emitTyping();
  }

  function buildMessage(text: string, photoUri?: string): OutgoingMessage {
    return { conversationId, clientMessageId: randomUUID(), text, photoUri, createdAt: Date.now() };
  }

  function sendDraft() {
    // A second press can arrive before the render that empties `draftText`.
    const text = selectDraftText(store.getState(), draftKey).trim();
    if (!text || validateText(text, TEXT_LIMITS, t)) return;
    void sendMessages([buildMessage(text)]);
    store.dispatch(draftDiscarded(draftKey));
  }

  function sendPhotos(photoUris: string[]) {
    void sendMessages(photoUris.map((photoUri) => buildMessage('', photoUri)));
  }

  return (
    <ActionBar>
      <Column fill gap="sm">
        <FieldError message={error} />
        <Row gap="sm" align="flex-end" style={styles.controls}>
          <IconButton
            icon={ImagePlus}
            label={t('chat.composer.addPhoto')}
            requiresConnection
            onPress={() => pickPhotos(MAX_PHOTO_COUNT, sendPhotos)}
          />
          <TextInput
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={draftText}
            onChangeText={saveDraft}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            style={[styles.input, error !== undefined && styles.invalidInput]}
          />
          <IconButton
            icon={ArrowUp}
            label={t('chat.composer.send')}
            variant="primary"
            requiresConnection
            onPress={sendDraft}
          />
        </Row>
      </Column>
    </ActionBar>
  );
}

const useStyles = createStyles((colors) => ({
  // Aligns the photo icon, rather than its touch target, with the screen padding.
  controls: { marginLeft: -spacing.md },
  input: {
    flex: 1,
    minHeight: size.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: size.touchTarget / 2,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalidInput: { borderColor: colors.dangerText },
}));
