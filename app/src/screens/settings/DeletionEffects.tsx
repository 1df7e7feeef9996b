import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hammer from 'lucide-react-native/icons/hammer';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Speaker from 'lucide-react-native/icons/speaker';
import TagIcon from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';

import type { DeletionSummaryResponse } from '../../api/generated';
import { Section } from '../../components/layout/Section';
import { CardList } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { useTranslation } from '../../i18n/useTranslation';

const EFFECTS = [
  { countName: 'projectCount', icon: Hammer, outcome: 'cancelled' },
  { countName: 'bookingCount', icon: CalendarX, outcome: 'cancelled' },
  { countName: 'offerCount', icon: TagIcon, outcome: 'withdrawn' },
  { countName: 'applicationCount', icon: Megaphone, outcome: 'withdrawn' },
  { countName: 'eventCount', icon: Ticket, outcome: 'removed' },
  { countName: 'orderCount', icon: ClipboardList, outcome: 'removed' },
  { countName: 'serviceCount', icon: BriefcaseBusiness, outcome: 'removed' },
  { countName: 'equipmentCount', icon: Speaker, outcome: 'removed' },
] as const;

/** Lists the agreements and listings that end with the account. */
export function DeletionEffects({ summary }: { summary: DeletionSummaryResponse }) {
  const { t } = useTranslation();
  const effects = EFFECTS.filter(({ countName }) => summary[countName] > 0);
  if (effects.length === 0) return null;

  return (
    <Section variant="label" title={t('settings.deletion.effectsTitle')}>
      <CardList>
        {effects.map(({ countName, icon, outcome }) => (
          <ListRow
            key={countName}
            icon={icon}
            title={t(`settings.deletion.counts.${countName}`, { count: summary[countName] })}
            subtitle={t(`settings.deletion.outcomes.${outcome}`)}
          />
        ))}
      </CardList>
    </Section>
  );
}
