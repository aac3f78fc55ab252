import { useState } from 'react';
import { getFlashcard, type TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAccount } from '../../hooks/useAccount';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import { advanceRun, overrideVerdict, submitAnswer } from '../../store/testRunActions';
import { Button } from '../ui/Button';
import { FooterActions } from '../ui/FooterActions';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerForm } from './AnswerForm';
import { QuestionCard } from './QuestionCard';
import { RoundOptions } from './RoundOptions';
import { RoundProgress } from './RoundProgress';

export function TestQuestion({ test, run }: { test: MemorizationTest; run: TestRun }) {
  const account = useAccount();
  const [input, setInput] = useState<'keyboard' | 'voice'>('voice');
  const { question, answer } = getFlashcard(test, run.itemIndexes[run.position], run.isReversed);
  const given = run.answers[run.position];
  const isShortWindow = useIsShort();
  // In a short window the keyboard leaves room for the question only.
  const isQuestionOnly = isShortWindow && input === 'keyboard' && !given;
  const total = run.itemIndexes.length;
  const number = run.position + 1;
  const isAnswered = given !== undefined;
  const canOverride = given?.verdict === 'incorrect' && given.text !== '';

  useAnnouncement(
    isAnswered ? null : t('tests.question.announcement', { number, total, question }),
  );

  const header = (
    <ScreenHeader
      title={t('tests.question.position', { number, total })}
      leaveAction="close"
      trailing={<RoundOptions test={test} isReversed={run.isReversed} />}
    />
  );
  const footer = given ? (
    <FooterActions
      isInline
      primary={
        <Button
          label={t(run.answers.length === total ? 'tests.feedback.finish' : 'tests.feedback.next')}
          onPress={() => advanceRun(account, test.id)}
        />
      }
      secondary={
        canOverride && (
          <Button
            label={t('tests.feedback.override')}
            variant="plain"
            onPress={() => overrideVerdict(account, test.id)}
          />
        )
      }
    />
  ) : (
    <AnswerForm
      test={test}
      run={run}
      isAutoFocused={input === 'keyboard'}
      onSubmit={(text) => submitAnswer(account, test, text)}
      onInputChange={setInput}
    />
  );

  // The key returns the scroll position to the top for each item.
  return (
    <Screen key={run.position} header={header} footer={footer}>
      {!isQuestionOnly && <RoundProgress run={run} />}
      <QuestionCard
        testTitle={test.title}
        question={question}
        remainingCount={total - number}
        isAnswered={isAnswered}
        isShortWindow={isShortWindow}
        isCompact={isQuestionOnly}
      />
      {given && <AnswerFeedback given={given} expectedText={answer} />}
    </Screen>
  );
}
