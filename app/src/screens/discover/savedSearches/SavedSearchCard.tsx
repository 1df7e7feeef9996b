import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import type { SavedSearchResponse } from '../../../api/generated';
import {
  useDeleteSavedSearchMutation,
  useUpdateSavedSearchMutation,
} from '../../../api/savedSearches';
import { IconButton } from '../../../components/controls/IconButton';
import { Switch } from '../../../components/controls/Switch';
import { getCategoryAppearance } from '../../../components/listings/categories';
import { CardList } from '../../../components/primitives/Card';
import { Row } from '../../../components/primitives/Flex';
import { IconTile } from '../../../components/primitives/IconTile';
import { ListRow } from '../../../components/primitives/ListRow';
import { Text } from '../../../components/primitives/Text';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { spacing } from '../../../theme/tokens';
import { useCriteriaLabels } from '../useCriteriaLabels';

export function SavedSearchCard({ savedSearch }: { savedSearch: SavedSearchResponse }) {
  const { id: savedSearchId, listingType, query, category } = savedSearch;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const navigation = useNavigation();
  const labels = useCriteriaLabels(savedSearch);
  const [updateSavedSearch] = useUpdateSavedSearchMutation();
  const [deleteSavedSearch] = useDeleteSavedSearchMutation();

  const segmentName = t(`listings.segments.${listingType}`);
  const name = query ?? labels.category ?? segmentName;
  const details = [segmentName, labels.category, labels.opportunity, labels.city, labels.price];
  const summary = joinDetails(...details.filter((detail) => detail !== name));

  function confirmDeletion() {
    openSheet(
      <ConfirmSheet
        icon={Trash}
        isDestructive
        title={t('discover.savedSearches.deleteTitle')}
        message={t('discover.savedSearches.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteSavedSearch({ savedSearchId }).unwrap()}
      />,
    );
  }

  return (
    <CardList>
      <ListRow
        title={name}
        subtitle={labels.dates ? `${summary}\n${labels.dates}` : summary}
        leading={
          category ? <IconTile {...getCategoryAppearance(category)} /> : <IconTile icon={Search} />
        }
        action={
          <IconButton
            icon={Trash}
            variant="outlined"
            label={t('discover.savedSearches.deleteNamed', { name })}
            requiresConnection
            onPress={confirmDeletion}
          />
        }
        onPress={() => navigation.navigate('Home', { screen: 'Discover', params: savedSearch })}
      />
      <Row gap="md" style={styles.switchRow}>
        <Text variant="small" color="textSecondary" fill>
          {t('discover.savedSearches.notify')}
        </Text>
        <Switch
          label={t('discover.savedSearches.notifyAbout', { name })}
          value={savedSearch.active}
          requiresConnection
          onChange={(active) =>
            updateSavedSearch({ savedSearchId, savedSearchUpdateRequest: { active } }).unwrap()
          }
        />
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({ switchRow: { paddingVertical: spacing.md } });
