import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowWindow } from './useIsNarrowWindow';

test.each([
  [320, 1, true],
  [360, 1, false],
  [390, 1.3, true],
])('width %d at fontScale %d gives %s', async (width, fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 2, fontScale });

  const { result } = await renderHook(useIsNarrowWindow);

  expect(result.current).toBe(expected);
});
