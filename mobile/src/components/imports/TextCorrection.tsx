import { TextInput, View } from 'react-native';
import { useRebuild } from '../../hooks/imports/useImportCommands';
import { useSystemBack } from '../../hooks/ui/useSystemBack';
import { useAccount } from '../../hooks/useAccount';
import { useConfirm } from '../../hooks/useConfirm';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/imports/Correction.styles';
import { useTheme } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface TextCorrectionProps {
  text: string;
  extractedText: string | null;
}

export function TextCorrection({ text, extractedText }: TextCorrectionProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { correction } = useAccount().drafts.import;
  const confirm = useConfirm();
  const rebuild = useRebuild();
  const isChanged = text !== extractedText;

  async function leaveCorrection(): Promise<void> {
    const isConfirmed =
      !isChanged ||
      (await confirm({
        title: t('imports.correction.discardTitle'),
        message: t('imports.correction.discardMessage'),
        confirmLabel: t('imports.preview.discard'),
        cancelLabel: t('imports.correction.keep'),
        isDestructive: true,
      }));
    if (isConfirmed) correction.setState({ text: null });
  }

  useSystemBack(() => void leaveCorrection());

  const footer = (
    <>
      {rebuild.error && <Notice tone="warning" message={rebuild.error} />}
      <Button
        label={t('imports.correction.submit')}
        isDisabled={!isChanged || text.trim() === ''}
        isLoading={rebuild.isRunning}
        onPress={() => rebuild.run({ text })}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('imports.correction.open')} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.content}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('imports.correction.hint')}
        </AppText>
        <TextInput
          aria-label={t('imports.correction.label')}
          multiline
          value={text}
          readOnly={rebuild.isRunning}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onChangeText={(value) => correction.setState({ text: value })}
          style={styles.input}
        />
      </View>
    </Screen>
  );
}
