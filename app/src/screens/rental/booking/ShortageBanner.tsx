import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { DayAvailabilityResponse } from '../../../api/generated';
import { Banner } from '../../../components/feedback/Banner';
import { useShortageText } from '../availability/availability';

export function ShortageBanner({ shortage }: { shortage: DayAvailabilityResponse }) {
  const getShortageText = useShortageText();
  return <Banner icon={TriangleAlert} tone="danger" message={getShortageText(shortage)} />;
}
