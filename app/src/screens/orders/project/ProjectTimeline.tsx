import type { ProjectResponse } from '../../../api/generated';
import { Timeline, type TimelineStep } from '../../../components/primitives/Timeline';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

export function ProjectTimeline({ project }: { project: ProjectResponse }) {
  const { t, formatDate } = useTranslation();
  const viewerRole = useAccount().id === project.clientId ? 'client' : 'performer';
  const { markedDoneAt, completedAt } = project;

  const acceptanceStep: TimelineStep = {
    state: 'completed',
    title: t('projects.timeline.accepted'),
    caption: formatDate(project.createdAt),
  };
  const workStep: TimelineStep = markedDoneAt
    ? {
        state: 'completed',
        title: t('projects.timeline.markedDone'),
        caption: formatDate(markedDoneAt),
      }
    : {
        state: 'current',
        title: t('projects.timeline.working'),
        caption: t(`projects.timeline.workingHint.${viewerRole}`),
      };
  const confirmationStep: TimelineStep = completedAt
    ? {
        state: 'completed',
        title: t('projects.timeline.confirmed'),
        caption: formatDate(completedAt),
      }
    : {
        state: markedDoneAt ? 'current' : 'upcoming',
        title: t(`projects.timeline.confirmation.${viewerRole}`),
        caption: t('projects.timeline.confirmationHint'),
      };

  if (project.status !== 'cancelled')
    return <Timeline steps={[acceptanceStep, workStep, confirmationStep]} />;

  const cancellationStep: TimelineStep = {
    state: 'failed',
    title: t(
      `projects.timeline.cancelledBy.${project.cancelledById === project.clientId ? 'client' : 'performer'}`,
    ),
    caption: joinDetails(formatDate(project.updatedAt), project.cancelReason),
  };
  return (
    <Timeline steps={[acceptanceStep, ...(markedDoneAt ? [workStep] : []), cancellationStep]} />
  );
}
