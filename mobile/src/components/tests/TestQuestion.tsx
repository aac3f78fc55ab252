import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getFlashcard, type TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { advanceRun, overrideVerdict, submitAnswer } from '../../store/testRunActions';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { AppText, type TextVariant } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerForm } from './AnswerForm';
import { RoundOptions } from './RoundOptions';
import { RoundProgress } from './RoundProgress';

const MAX_TITLE_LENGTH = 40;
const MAX_HEADING_LENGTH = 140;
/** In a shorter window the keyboard leaves room for the question only. */
const MIN_FULL_WINDOW_HEIGHT = 700;

function getQuestionVariant(question: string, isShortWindow: boolean): TextVariant {
  if (question.length <= MAX_TITLE_LENGTH) return 'title';
  return question.length <= MAX_HEADING_LENGTH && !isShortWindow ? 'heading' : 'bodyStrong';
}

export function TestQuestion({ test, run }: { test: MemorizationTest; run: TestRun }) {
  const styles = useStyles();
  const account = useAccount();
  const [input, setInput] = useState<'keyboard' | 'voice'>('voice');
  const { question, answer } = getFlashcard(test, run.itemIndexes[run.position], run.isReversed);
  const given = run.answers[run.position];
  const isShortWindow = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT;
  const isQuestionOnly = isShortWindow && input === 'keyboard' && !given;
  const total = run.itemIndexes.length;

  const header = (
    <ScreenHeader
      title={t('tests.question.position', { number: run.position + 1, total })}
      leaveAction="close"
      trailing={<RoundOptions test={test} isReversed={run.isReversed} />}
    />
  );
  const footer = given ? (
    <View style={layout.tightRow}>
      {given.verdict === 'incorrect' && given.text !== '' && (
        <Button
          label={t('tests.feedback.override')}
          variant="plain"
          onPress={() => overrideVerdict(account, test.id)}
        />
      )}
      <View style={layout.fill}>
        <Button
          label={t(run.answers.length === total ? 'tests.feedback.finish' : 'tests.feedback.next')}
          onPress={() => advanceRun(account, test.id)}
        />
      </View>
    </View>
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
      <Card variant="hero" style={styles.questionCard}>
        {!isQuestionOnly && (
          <AppText variant="overline" color="accent" align="center" numberOfLines={1}>
            {test.title}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={getQuestionVariant(question, isShortWindow)}
          align="center"
        >
          {question}
        </AppText>
      </Card>
      {given && <AnswerFeedback given={given} expectedText={answer} />}
    </Screen>
  );
}
