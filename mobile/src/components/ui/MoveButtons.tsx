import { t } from '../../locales/i18n';
import { ButtonRow } from './ButtonRow';

const MOVE_NAMES_BY_LAYOUT = {
  list: ['moveUp', 'moveDown'],
  grid: ['moveEarlier', 'moveLater'],
} as const;

type Layout = keyof typeof MOVE_NAMES_BY_LAYOUT;

/** Returns both moves of the element at `index`. A move out of range is not possible. */
export function listMoves(index: number, count: number, layout: Layout = 'list') {
  const [backward, forward] = MOVE_NAMES_BY_LAYOUT[layout];
  return [
    { name: backward, toIndex: index - 1, isPossible: index > 0 },
    { name: forward, toIndex: index + 1, isPossible: index < count - 1 },
  ].map((move) => ({ ...move, label: t(`plan.order.${move.name}`) }));
}

interface MoveButtonsProps {
  index: number;
  count: number;
  layout?: Layout;
  onMove: (toIndex: number) => void;
}

export function MoveButtons({ index, count, layout, onMove }: MoveButtonsProps) {
  const buttons = listMoves(index, count, layout).map(({ label, toIndex, isPossible }) => ({
    label,
    isDisabled: !isPossible,
    onPress: () => onMove(toIndex),
  }));
  return <ButtonRow buttons={buttons} />;
}
