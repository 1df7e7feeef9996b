import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TextButton } from '../../../components/controls/TextButton';
import { Section } from '../../../components/layout/Section';
import { useHardwareBack } from '../../../components/layout/useHardwareBack';
import { CardList } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppDispatch } from '../../../store/hooks';
import { recentSearchesCleared } from '../../../store/recentSearches';
import { SCREEN_PADDING, spacing } from '../../../theme/tokens';

interface RecentSearchesProps {
  queries: string[];
  onSelect: (query: string) => void;
  onCancel: () => void;
}

export function RecentSearches({ queries, onSelect, onCancel }: RecentSearchesProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useHardwareBack(onCancel, useIsFocused());

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Section
        title={t('discover.recentSearches')}
        variant="label"
        action={
          <TextButton label={t('common.clear')} onPress={() => dispatch(recentSearchesCleared())} />
        }
      >
        <CardList>
          {queries.map((query) => (
            <ListRow key={query} title={query} icon={Clock} onPress={() => onSelect(query)} />
          ))}
        </CardList>
      </Section>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
});
