import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row } from './Flex';

interface ProgressStepsProps {
  label: string;
  completedCount: number;
  totalCount: number;
  color?: ColorName;
}

export function ProgressSteps({
  label,
  completedCount,
  totalCount,
  color = 'accent',
}: ProgressStepsProps) {
  const colors = useColors();
  return (
    <Row gap="xs" accessible role="progressbar" aria-label={label}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: colors[index < completedCount ? color : 'border'] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, height: 5, borderRadius: radius.pill } });
