import { CATEGORIES, type Topic } from '../../domain/types';
import library from '../../locales/en/library.json';
import { t } from '../../locales/i18n';

export interface TopicSection {
  key: string;
  title: string;
  data: Topic[];
}

function hasSubjectTitle(subjectId: string): subjectId is keyof typeof library.subjects {
  return subjectId in library.subjects;
}

function getSectionTitle({ source, subjectId = '', category }: Topic): string {
  if (source === 'user') return t('library.ownTopics');
  return t(
    hasSubjectTitle(subjectId) ? `library.subjects.${subjectId}` : `common.category.${category}`,
  );
}

function getSectionRank({ source, category }: Topic): number {
  return source === 'user' ? -1 : CATEGORIES.indexOf(category);
}

/** The user's topics come first, then subjects by category. Each section starts at its easiest. */
export function groupBySubject(topics: readonly Topic[]): TopicSection[] {
  const sectionByTitle = new Map<string, TopicSection>();
  for (const topic of [...topics].sort((a, b) => getSectionRank(a) - getSectionRank(b))) {
    const title = getSectionTitle(topic);
    const section = sectionByTitle.get(title) ?? { key: title, title, data: [] };
    section.data.push(topic);
    sectionByTitle.set(title, section);
  }
  const sections = [...sectionByTitle.values()];
  for (const { data } of sections) data.sort((a, b) => a.difficulty - b.difficulty);
  return sections;
}
