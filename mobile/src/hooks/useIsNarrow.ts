import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 370;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) <= NARROW_WIDTH;
}
