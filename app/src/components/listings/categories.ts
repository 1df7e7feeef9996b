import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import Drill from 'lucide-react-native/icons/drill';
import Flower from 'lucide-react-native/icons/flower-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Hammer from 'lucide-react-native/icons/hammer';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Projector from 'lucide-react-native/icons/projector';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speaker from 'lucide-react-native/icons/speaker';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

import type { EquipmentCategory, WorkCategory } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import type { TagAppearance } from '../primitives/Tag';

export type Category = WorkCategory | EquipmentCategory;
export type CategoryAppearances<Key extends Category> = Record<Key, Required<TagAppearance>>;

export const WORK_CATEGORIES: CategoryAppearances<WorkCategory> = {
  photo_video: { icon: Camera, tone: 'accent' },
  music: { icon: Music, tone: 'danger' },
  hosting: { icon: MicVocal, tone: 'info' },
  catering: { icon: Utensils, tone: 'success' },
  decor: { icon: Flower, tone: 'danger' },
  beauty: { icon: Sparkles, tone: 'danger' },
  repair: { icon: Hammer, tone: 'accent' },
  cleaning: { icon: SprayCan, tone: 'success' },
  moving: { icon: Truck, tone: 'info' },
  tutoring: { icon: GraduationCap, tone: 'success' },
  digital: { icon: Laptop, tone: 'info' },
  other: { icon: Shapes, tone: 'accent' },
};

export const EQUIPMENT_CATEGORIES: CategoryAppearances<EquipmentCategory> = {
  camera: { icon: Camera, tone: 'accent' },
  sound: { icon: Speaker, tone: 'info' },
  lighting: { icon: Lightbulb, tone: 'accent' },
  projection: { icon: Projector, tone: 'info' },
  instruments: { icon: Guitar, tone: 'danger' },
  tools: { icon: Drill, tone: 'accent' },
  power: { icon: Zap, tone: 'danger' },
  furniture: { icon: Armchair, tone: 'success' },
  outdoor: { icon: Tent, tone: 'success' },
  transport: { icon: Bike, tone: 'info' },
  other: WORK_CATEGORIES.other,
};

const ALL_CATEGORIES = { ...WORK_CATEGORIES, ...EQUIPMENT_CATEGORIES };

/** `category` is null for an event. */
export function getCategoryAppearance(category: Category | null): Required<TagAppearance> {
  return category ? ALL_CATEGORIES[category] : { icon: Ticket, tone: 'danger' };
}

export function useCategoryOptions<Key extends Category>(categories: CategoryAppearances<Key>) {
  const { t } = useTranslation();
  return (Object.keys(categories) as Key[]).map((category) => ({
    value: category,
    label: t(`listings.categories.${category as Category}`),
    icon: categories[category].icon,
  }));
}
