import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { Chip, ChipScroller } from '../controls/Chip';
import { TextButton } from '../controls/TextButton';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';
import { Input } from './Input';
import { validateText } from './TextField';

const SEPARATOR = /[,;\n]/;

interface TagListFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder: string;
  limits: { maxItems: number; items: { maxLength: number } };
  /** The error for an empty list. Without it the field is optional. */
  requiredMessage?: string;
  /** Tags that one press adds. */
  suggestions?: string[];
}

/** Returns the tags in `text` that `tags` lacks, without regard to letter case. */
function parseNewTags(text: string, tags: string[]): string[] {
  const knownTags = new Set(tags.map((tag) => tag.toLowerCase()));
  const newTags: string[] = [];
  for (const part of text.split(SEPARATOR)) {
    const tag = part.trim().replace(/\s+/g, ' ');
    if (tag && !knownTags.has(tag.toLowerCase())) newTags.push(tag);
    knownTags.add(tag.toLowerCase());
  }
  return newTags;
}

/**
 * Edits a `string[]`. A comma or the return key completes a tag. The value also holds the tag that
 * is being typed, so that submitting or leaving the form does not lose it.
 */
export function TagListField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  limits,
  requiredMessage,
  suggestions = [],
}: TagListFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [input, setInput] = useState<{ text: string; pendingTag?: string }>({ text: '' });

  function validateTags(value: string[]): string | undefined {
    const { maxItems, items } = limits;
    if (value.length === 0) return requiredMessage;
    if (value.length > maxItems) return t('listings.tags.tooMany', { maxItems });
    return value.map((tag) => validateText(tag, items, t)).find(Boolean);
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateTags } });
  const tags: string[] = value;
  const completedTags = tags.filter((tag) => tag !== input.pendingTag);
  const wasReset = input.pendingTag !== undefined && !tags.includes(input.pendingTag);
  const text = wasReset ? '' : input.text;
  const unusedSuggestions = parseNewTags(suggestions.join(), tags);

  function changeText(nextText: string) {
    const parts = nextText.split(SEPARATOR);
    const pendingText = parts.pop() ?? '';
    const nextTags = [...completedTags, ...parseNewTags(parts.join(), completedTags)];
    const pendingTags = parseNewTags(pendingText, nextTags);
    setInput({ text: pendingText, pendingTag: pendingTags[0] });
    onChange([...nextTags, ...pendingTags]);
  }

  function completeTag() {
    setInput({ text: '' });
  }

  return (
    <FieldFrame
      label={label}
      hint={t('common.form.itemCount', { current: tags.length, total: limits.maxItems })}
    >
      <Input
        ref={ref}
        aria-label={label}
        placeholder={placeholder}
        value={text}
        returnKeyType="done"
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        onChangeText={changeText}
        onSubmitEditing={completeTag}
        isInvalid={error !== undefined}
        trailing={
          text.trim() !== '' && <TextButton label={t('listings.tags.add')} onPress={completeTag} />
        }
      />
      <FieldError message={error?.message} />
      {completedTags.length > 0 && (
        <Row wrap gap="sm">
          {completedTags.map((tag) => (
            <Touchable
              key={tag}
              aria-label={t('listings.tags.remove', { tag })}
              hitSlop={(size.touchTarget - size.chip) / 2}
              onPress={() => onChange(tags.filter((otherTag) => otherTag !== tag))}
              style={styles.tag}
            >
              <Text variant="smallStrong">{tag}</Text>
              <Icon icon={X} size={size.iconSmall} color="textMuted" />
            </Touchable>
          ))}
        </Row>
      )}
      {unusedSuggestions.length > 0 && (
        <ChipScroller>
          {unusedSuggestions.map((tag) => (
            <Chip key={tag} label={tag} icon={Plus} onPress={() => onChange([...tags, tag])} />
          ))}
        </ChipScroller>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
