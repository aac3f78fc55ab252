import { createContext, useContext, type ComponentProps } from 'react';
import { Button } from './Button';

export const SheetSlideContext = createContext((action: () => void) => action());

/** A button that closes its sheet. `onPress` runs once the sheet has slid down. */
export function SheetButton({ onPress, ...props }: ComponentProps<typeof Button>) {
  const runAfterSlideDown = useContext(SheetSlideContext);
  return <Button {...props} onPress={() => runAfterSlideDown(onPress)} />;
}
