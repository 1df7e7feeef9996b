import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ModerationReport } from '../../api/moderation';
import { getPageItems } from '../../api/pagination';
import type { PagedQueryResult } from '../../components/layout/PagedList';
import { CardList } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Tag } from '../../components/primitives/Tag';
import { useTranslation } from '../../i18n/useTranslation';

/** Leads to the report queue, and shows how many open reports `query` has. */
export function ModerationLink({ query }: { query: PagedQueryResult<ModerationReport> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportCount = getPageItems(query.currentData).length;
  const countText = query.hasNextPage ? `${reportCount}+` : String(reportCount);

  return (
    <CardList>
      <ListRow
        title={t('moderation.title')}
        leading={<IconTile icon={ShieldCheck} tone="info" />}
        trailing={reportCount > 0 && <Tag label={countText} tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </CardList>
  );
}
