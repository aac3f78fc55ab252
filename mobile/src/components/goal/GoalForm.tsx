import { View } from 'react-native';
import { useGoalForm } from '../../hooks/goal/useGoalForm';
import { useIsOnline, useServerConfig } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { ExampleGoals, NotCoveredCard } from './GoalSuggestions';

export function GoalForm() {
  const form = useGoalForm();
  const isOnline = useIsOnline();
  const usesLanguageModel = useServerConfig()?.usesLanguageModel ?? false;
  const { text, outcome } = form;
  const isRetry = outcome.status === 'failed';
  const hasFeedback = isRetry || outcome.status === 'notCovered' || !isOnline;

  return (
    <Screen
      header={<ScreenHeader leaveAction="close" title={t('goal.title')} />}
      footer={
        <>
          {usesLanguageModel && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t('goal.languageModel')}
            </AppText>
          )}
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
      {text.trim() === '' && <ExampleGoals onChoose={form.changeText} />}
      {!hasFeedback && (
        <View style={layout.tightStack}>
          <AppText role="heading" variant="section">
            {t('goal.heading')}
          </AppText>
          <AppText color="textSecondary">{t('goal.intro')}</AppText>
        </View>
      )}
    </Screen>
  );
}
