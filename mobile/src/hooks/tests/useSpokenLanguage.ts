import { getPrimaryLanguage } from '../../domain/tests/answerWords';
import { getAnswerLanguage } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { en } from '../../locales/en';
import { updateTest } from '../../store/planActions';
import { useAccount } from '../useAccount';

export type SpokenLanguage = keyof typeof en.tests.language.names;

export const SPOKEN_LANGUAGES = Object.keys(en.tests.language.names) as SpokenLanguage[];
const DEFAULT_LANGUAGE = 'en-US';

/** Recognizers need a region, which a detected language such as `es` lacks. */
function findSpokenLanguage(tag: string): SpokenLanguage {
  return (
    SPOKEN_LANGUAGES.find((language) => language === tag) ??
    SPOKEN_LANGUAGES.find((language) => getPrimaryLanguage(language) === getPrimaryLanguage(tag)) ??
    DEFAULT_LANGUAGE
  );
}

export function useSpokenLanguage(test: MemorizationTest, isReversed: boolean) {
  const account = useAccount();
  const field = isReversed ? 'questionLanguage' : 'answerLanguage';
  return {
    language: findSpokenLanguage(getAnswerLanguage(test, isReversed) ?? DEFAULT_LANGUAGE),
    setLanguage: (language: SpokenLanguage) => updateTest(account, { ...test, [field]: language }),
  };
}
