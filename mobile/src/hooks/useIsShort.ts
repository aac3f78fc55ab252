import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 700;

/** True when decoration has to shrink so that the main action stays in view. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_HEIGHT;
}
