import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Speaker from 'lucide-react-native/icons/speaker';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { TintedCover } from '../../components/primitives/TintedCover';
import { useTranslation } from '../../i18n/useTranslation';
import { tones } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

// On a shorter screen two rows would push the sign-in form out of view.
const MIN_WINDOW_HEIGHT = 660;

const TILES = {
  service: { icon: Camera, tone: 'accent' },
  order: { icon: ClipboardList, tone: 'success' },
  event: { icon: Ticket, tone: 'danger' },
  equipment: { icon: Speaker, tone: 'info' },
} as const;

export function WelcomeTiles() {
  const isWindowTall = useWindowDimensions().height >= MIN_WINDOW_HEIGHT;
  if (!isWindowTall) return <IconTileRow />;

  return (
    <Column gap="sm" style={styles.growing}>
      <Row gap="sm" align="stretch" style={styles.growing}>
        <Tile listingType="service" isWide />
        <Tile listingType="order" />
      </Row>
      <Row gap="sm" align="stretch" style={styles.growing}>
        <Tile listingType="event" />
        <Tile listingType="equipment" isWide />
      </Row>
    </Column>
  );
}

function IconTileRow() {
  return (
    <Column justify="center" style={styles.growing}>
      <Row gap="sm" align="stretch" style={styles.iconRow}>
        {Object.entries(TILES).map(([listingType, { icon, tone }]) => (
          <TintedCover key={listingType} tone={tone} style={styles.iconTile}>
            <Icon icon={icon} color={tones[tone].foreground} />
          </TintedCover>
        ))}
      </Row>
    </Column>
  );
}

function Tile({ listingType, isWide }: { listingType: keyof typeof TILES; isWide?: boolean }) {
  const { t } = useTranslation();
  const { icon, tone } = TILES[listingType];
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
  iconRow: { flexGrow: 1, minHeight: 40, maxHeight: 80 },
  iconTile: { flex: 1, borderRadius: radius.photo },
});
