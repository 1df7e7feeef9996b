import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  state: 'completed' | 'current' | 'upcoming' | 'failed';
  title: string;
  caption: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map(({ state, title, caption }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible gap="md" align="stretch">
            <Column align="center" gap="xxs">
              <View style={[styles.marker, styles[state]]}>
                {state === 'completed' && (
                  <Icon icon={Check} size={size.iconTiny} color="successText" />
                )}
                {state === 'failed' && <Icon icon={X} size={size.iconTiny} color="dangerText" />}
              </View>
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill gap="xxs" style={!isLast && styles.spacedText}>
              <Text variant="bodyStrong" color={state === 'upcoming' ? 'textMuted' : 'text'}>
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.xxs },
  marker: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  completed: { backgroundColor: colors.successSurface },
  current: { borderWidth: 7, borderColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  failed: { backgroundColor: colors.dangerSurface },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spacedText: { paddingBottom: spacing.md },
}));
