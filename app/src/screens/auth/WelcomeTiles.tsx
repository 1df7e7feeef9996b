import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Speaker from 'lucide-react-native/icons/speaker';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ListingType } from '../../api/generated';
import { Column, Row } from '../../components/primitives/Flex';
import { Icon, type IconComponent } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { TintedCover } from '../../components/primitives/TintedCover';
import { useTranslation } from '../../i18n/useTranslation';
import { type Tone, tones } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

// On a shorter screen the tiles would push the sign-in form out of view.
const MIN_WINDOW_HEIGHT = 660;

export function WelcomeTiles() {
  const isWindowTall = useWindowDimensions().height >= MIN_WINDOW_HEIGHT;
  if (!isWindowTall) return <Column fill />;

  return (
    <Column gap="sm" style={styles.growing}>
      <Row gap="sm" align="stretch" style={styles.growing}>
        <Tile listingType="service" icon={Camera} tone="accent" isWide />
        <Tile listingType="order" icon={ClipboardList} tone="success" />
      </Row>
      <Row gap="sm" align="stretch" style={styles.growing}>
        <Tile listingType="event" icon={Ticket} tone="danger" />
        <Tile listingType="equipment" icon={Speaker} tone="info" isWide />
      </Row>
    </Column>
  );
}

interface TileProps {
  listingType: ListingType;
  icon: IconComponent;
  tone: Tone;
  isWide?: boolean;
}

function Tile({ listingType, icon, tone, isWide }: TileProps) {
  const { t } = useTranslation();
  const color = tones[tone].foreground;
  return (
    <TintedCover tone={tone} style={[styles.tile, isWide && styles.wideTile]}>
      <Icon icon={icon} size={36} color={color} />
      <Text variant="bodyStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`listings.segments.${listingType}`)}
      </Text>
    </TintedCover>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  tile: {
    flex: 2,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.sheet,
  },
  wideTile: { flex: 3 },
});
