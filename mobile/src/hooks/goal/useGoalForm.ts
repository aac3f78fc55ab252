import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findGoalTextError,
  getGoalLength,
  MAX_GOAL_LENGTH,
  MIN_GOAL_LENGTH,
} from '../../domain/goal/goalText';
import { t } from '../../locales/i18n';
import { changeGoalText, submitGoal } from '../../store/goalActions';
import { useAccount } from '../useAccount';
import { useGoalDraft } from './useGoalDraft';

export function useGoalForm() {
  const account = useAccount();
  const { text, outcome } = useGoalDraft();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSending = outcome.status === 'sending';
  const limits = { length: getGoalLength(text), min: MIN_GOAL_LENGTH, max: MAX_GOAL_LENGTH };
  const errorCode = findGoalTextError(text);
  const isErrorShown = errorCode === 'tooLong' || hasSubmitted;

  function submitText(submittedText: string): void {
    if (isSending) return;
    changeGoalText(account, submittedText);
    const isValid = findGoalTextError(submittedText) === null;
    setHasSubmitted(!isValid);
    if (!isValid) return;
    Keyboard.dismiss();
    void submitGoal(account);
  }

  return {
    text,
    outcome,
    isSending,
    hint: t('goal.length', limits),
    error: errorCode && isErrorShown ? t(`goal.${errorCode}`, limits) : null,
    changeText: (newText: string) => changeGoalText(account, newText),
    submitText,
  };
}
