import { useTopic } from '../../hooks/useAccount';
import { CategoryIcon } from '../ui/CategoryIcon';

/** The category icon of a step's topic. */
export function StepIcon({ topicId }: { topicId: string | undefined }) {
  return <CategoryIcon category={useTopic(topicId)?.category ?? 'other'} />;
}
