import topicsJson from '../../../assets/topics.json';
import type { Topic } from '../../domain/types';

/** Generated from the server's validated content by `npm run generate`. */
export const BUNDLED_TOPICS = topicsJson as Topic[];
