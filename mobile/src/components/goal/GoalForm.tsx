import { useGoalForm } from '../../hooks/goal/useGoalForm';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { Button } from '../ui/Button';
import { LanguageModelNote } from '../ui/LanguageModelNote';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { ExampleGoals, GoalOutline, NotCoveredCard } from './GoalSuggestions';

export function GoalForm() {
  const form = useGoalForm();
  const isOnline = useIsOnline();
  const { text, outcome } = form;
  const isRetry = outcome.status === 'failed';
  const hasFeedback = isRetry || outcome.status === 'notCovered' || !isOnline;
  const hasExamples =
    text.trim() === '' || (outcome.status === 'notCovered' && outcome.nearestSubjects.length === 0);

  return (
    <Screen
      header={<ScreenHeader leaveAction="close" title={t('goal.title')} />}
      footer={
        <>
          <LanguageModelNote content="goal" />
          <Button
            label={t(isRetry ? 'common.retry' : 'goal.submit')}
            isLoading={form.isSending}
            onPress={() => form.submitText(text)}
          />
        </>
      }
    >
      <TextField
        label={t('goal.field')}
        placeholder={t('goal.placeholder')}
        hint={form.hint}
        error={form.error}
        value={text}
        onChangeText={form.changeText}
        onSubmitEditing={() => form.submitText(text)}
        readOnly={form.isSending}
        multiline
        submitBehavior="submit"
        returnKeyType="go"
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('goal.offline')} />}
      {isOnline && isRetry && <Notice tone="warning" message={outcome.message} />}
      {outcome.status === 'notCovered' && (
        <NotCoveredCard nearestSubjects={outcome.nearestSubjects} onChoose={form.submitText} />
      )}
      {hasExamples && <ExampleGoals onChoose={form.submitText} />}
      {!hasExamples && !hasFeedback && <GoalOutline />}
    </Screen>
  );
}
