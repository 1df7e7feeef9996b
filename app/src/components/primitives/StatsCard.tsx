import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Text } from './Text';

/** Two or three figures side by side, each above its label. */
export function StatsCard({ stats }: { stats: { value: string; label: string }[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row wrap align="stretch" style={styles.row}>
        {stats.map(({ value, label }) => (
          <Column key={label} accessible style={styles.stat}>
            <Text variant="section" align="center">
              {value}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: spacing.xs },
  row: { rowGap: spacing.md, overflow: 'hidden' },
  // The margin moves the divider of the first figure in each line out of the row, which clips it.
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: -1,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
