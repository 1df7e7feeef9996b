import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/tokens';
import { SkeletonBlock } from '../feedback/Skeleton';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { ORDER_THUMBNAIL_SIZE } from './OrderCard';
import { COVER_FORMATS, type CoverFormat } from './PhotoCard';

const ROW_INDEXES = [0, 1, 2, 3];

export function PhotoCardListSkeleton({ format }: { format: CoverFormat }) {
  return (
    <Column gap="xl">
      {ROW_INDEXES.map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          <PhotoCardSkeleton format={format} />
          {format === 'tile' && <PhotoCardSkeleton format={format} />}
        </Row>
      ))}
    </Column>
  );
}

function PhotoCardSkeleton({ format }: { format: CoverFormat }) {
  return (
    <Column fill gap="sm">
      <View style={[useStyles().cover, { aspectRatio: COVER_FORMATS[format].aspectRatio }]} />
      <SkeletonBlock width="65%" height={18} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="30%" />
    </Column>
  );
}

export function OrderCardListSkeleton() {
  return (
    <Column gap="md">
      {ROW_INDEXES.map((rowIndex) => (
        <Card key={rowIndex}>
          <Row gap="md" align="flex-start">
            <Column fill gap="md">
              <SkeletonBlock width="85%" height={18} />
              <SkeletonBlock width="55%" height={24} />
            </Column>
            <SkeletonBlock width={ORDER_THUMBNAIL_SIZE} height={ORDER_THUMBNAIL_SIZE} />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="28%" height={26} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { width: '100%', borderRadius: radius.photo, backgroundColor: colors.surfaceMuted },
}));
