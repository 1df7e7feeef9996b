import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

/** Two or three figures side by side, each above its label. */
export function StatsCard({ stats }: { stats: { value: string; label: string }[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <Column key={label} accessible style={[styles.stat, index > 0 && styles.separatedStat]}>
          <Text variant="section" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: spacing.xs },
  stat: { flexGrow: 1, paddingHorizontal: spacing.sm },
  separatedStat: { borderLeftWidth: 1, borderColor: colors.border },
}));
