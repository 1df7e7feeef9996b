import { size } from '../../theme/tokens';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { SkeletonBlock } from './Skeleton';

interface RowListSkeletonProps {
  rowCount: number;
  leadingSize?: number;
}

/** The shape of a CardList whose rows start with an icon or an avatar. */
export function RowListSkeleton({
  rowCount,
  leadingSize = size.touchTarget,
}: RowListSkeletonProps) {
  return (
    <Card>
      <Column gap="xxl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <SkeletonBlock width={leadingSize} height={leadingSize} />
            <SkeletonBlock width={index % 2 === 0 ? '65%' : '45%'} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}
