import type { ReactElement } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';

interface PhotoPagerProps {
  urls: string[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  renderPhoto: (url: string, index: number) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** Pages horizontally through photos, each as wide as the screen. */
export function PhotoPager({
  urls,
  initialIndex,
  isScrollEnabled,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(Math.min(Math.max(index, 0), urls.length - 1));
  }

  return (
    <FlatList
      testID="photo-pager"
      data={urls}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_urls, index) => ({ index, length: width, offset: index * width })}
      renderItem={({ item, index }) => <View style={{ width }}>{renderPhoto(item, index)}</View>}
      onScroll={handleScroll}
    />
  );
}
