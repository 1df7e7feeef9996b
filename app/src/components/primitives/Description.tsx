import { useState } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { TextButton } from '../controls/TextButton';
import { Column, Row } from './Flex';
import { Text } from './Text';

const COLLAPSED_LINE_COUNT = 7;
const MIN_COLLAPSED_LENGTH = 480;

/** A user's long text. A very long one starts collapsed. */
export function Description({ text }: { text: string | null }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;

  const isCollapsed = !isExpanded && text.length >= MIN_COLLAPSED_LENGTH;
  return (
    <Column>
      <Text
        selectable={!isCollapsed}
        color="textSecondary"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsed && (
        <Row>
          <TextButton label={t('common.readMore')} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </Column>
  );
}
