import { Badge } from './Badge';

interface ChangeBadgeProps {
  difference: number;
  /** Returns the label for a direction and the absolute `difference`. */
  formatLabel: (direction: 'up' | 'down' | 'same', points: number) => string;
}

/** A change of score. A fall is neutral, never red. */
export function ChangeBadge({ difference, formatLabel }: ChangeBadgeProps) {
  if (difference === 0) return <Badge label={formatLabel('same', 0)} />;
  if (difference < 0) return <Badge icon="arrow-down" label={formatLabel('down', -difference)} />;
  return <Badge icon="arrow-up" tone="success" label={formatLabel('up', difference)} />;
}
