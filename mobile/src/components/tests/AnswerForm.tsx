import { Keyboard, View } from 'react-native';
import type { TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useSpokenAnswer } from '../../hooks/tests/useSpokenAnswer';
import { useSpokenLanguage } from '../../hooks/tests/useSpokenLanguage';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { setTypedText } from '../../store/testRunActions';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { Button } from '../ui/Button';
import { FooterActions } from '../ui/FooterActions';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const MAX_ANSWER_LENGTH = 1000;

interface AnswerFormProps {
  test: MemorizationTest;
  run: TestRun;
  isAutoFocused: boolean;
  onSubmit: (text: string) => void;
  onInputChange: (input: 'keyboard' | 'voice') => void;
}

export function AnswerForm({ test, run, isAutoFocused, onSubmit, onInputChange }: AnswerFormProps) {
  const styles = useStyles();
  const account = useAccount();
  const { language } = useSpokenLanguage(test, run.isReversed);
  const speech = useSpokenAnswer(language, onSubmit);
  const isListening = speech.status === 'listening';
  const canCheck = !isListening && run.typedText.trim() !== '';
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void account.services.openSystemSettings(),
  };

  function toggleListening(): void {
    Keyboard.dismiss();
    onInputChange('voice');
    speech.toggleListening();
  }

  return (
    <>
      {speech.status === 'nothingHeard' && <Notice message={t('tests.question.nothingHeard')} />}
      {speech.status === 'speechFailed' && !canCheck && (
        <Notice
          tone="warning"
          message={t('tests.question.speechFailed')}
          actions={[settingsAction]}
        />
      )}
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <TextField
            label={t(isListening ? 'tests.question.listening' : 'tests.question.answer')}
            value={isListening ? speech.partialText : run.typedText}
            readOnly={isListening}
            autoFocus={isAutoFocused}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            maxLength={MAX_ANSWER_LENGTH}
            returnKeyType="done"
            onFocus={() => onInputChange('keyboard')}
            onChangeText={(text) => setTypedText(account, test.id, text)}
            onSubmitEditing={() => canCheck && onSubmit(run.typedText)}
          />
        </View>
        {speech.isAvailable && (
          <Touchable
            label={t(isListening ? 'tests.question.stop' : 'tests.question.speak')}
            onPress={toggleListening}
            style={[styles.microphone, isListening && styles.listening]}
          >
            <Icon
              name={isListening ? 'stop' : 'mic'}
              size={24}
              color={isListening ? 'onAction' : 'accent'}
            />
          </Touchable>
        )}
      </View>
      <FooterActions
        isInline
        primary={
          <Button
            label={t('tests.question.check')}
            isDisabled={!canCheck}
            onPress={() => onSubmit(run.typedText)}
          />
        }
        secondary={
          <Button label={t('tests.question.skip')} variant="plain" onPress={() => onSubmit('')} />
        }
      />
    </>
  );
}
