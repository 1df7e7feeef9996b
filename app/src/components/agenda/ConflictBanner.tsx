import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { CalendarDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../feedback/Banner';
import { useAgendaQuery } from './useAgendaQuery';

interface ConflictBannerProps {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Warns if the user already has a job from `startDate` to `endDate`. */
export function ConflictBanner({ startDate, endDate }: ConflictBannerProps) {
  const { t } = useTranslation();
  const { currentData: agenda } = useAgendaQuery(startDate, endDate);
  const [firstJob, ...otherJobs] = agenda?.items.filter((entry) => entry.isJob) ?? [];
  if (!firstJob) return null;

  const sentences = [
    t(startDate === endDate ? 'agenda.conflict.oneDay' : 'agenda.conflict.severalDays', {
      title: firstJob.title,
    }),
  ];
  if (otherJobs.length > 0) {
    sentences.push(t('agenda.conflict.otherCount', { count: otherJobs.length }));
  }
  return <Banner icon={TriangleAlert} tone="accent" message={sentences.join(' ')} />;
}
