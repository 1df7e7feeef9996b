import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Hammer from 'lucide-react-native/icons/hammer';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { OfferResponse, OrderStatus, ProjectResponse } from '../../api/generated';
import { Tag } from '../../components/primitives/Tag';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';

const ORDER_APPEARANCES = {
  draft: { icon: Pencil, tone: 'neutral' },
  open: { icon: CircleDot, tone: 'success' },
  in_progress: { icon: Hammer, tone: 'info' },
  closed: { icon: Lock, tone: 'neutral' },
} as const;

const OFFER_APPEARANCES = {
  pending: { icon: Clock, tone: 'accent' },
  accepted: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
  withdrawn: { icon: Undo, tone: 'neutral' },
  project_cancelled: { icon: X, tone: 'neutral' },
} as const;

const PROJECT_APPEARANCES = {
  active: { icon: Hammer, tone: 'info' },
  done_pending: { icon: Clock, tone: 'neutral' },
  awaiting_viewer: { icon: Clock, tone: 'accent' },
  completed: { icon: Check, tone: 'success' },
  cancelled: { icon: X, tone: 'neutral' },
} as const;

export function OrderStatusTag({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`orders.status.${status}`)} {...ORDER_APPEARANCES[status]} />;
}

export function OfferStatusTag({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  const status = offer.projectStatus === 'cancelled' ? 'project_cancelled' : offer.status;
  return <Tag label={t(`offers.status.${status}`)} {...OFFER_APPEARANCES[status]} />;
}

export function ProjectStatusTag({ project }: { project: ProjectResponse }) {
  const { t } = useTranslation();
  const isClient = useAccount().id === project.clientId;
  const status = isClient && project.status === 'done_pending' ? 'awaiting_viewer' : project.status;
  return <Tag label={t(`projects.status.${status}`)} {...PROJECT_APPEARANCES[status]} />;
}
