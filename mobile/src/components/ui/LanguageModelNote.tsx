import { useServerConfig } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { AppText } from './AppText';

/** Says where the user's words will go, unless the server is known to use no language model. */
export function LanguageModelNote({ content }: { content: 'transcript' | 'goal' | 'notes' }) {
  const config = useServerConfig();
  if (config && !config.usesLanguageModel) return null;
  return (
    <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
      {t(config ? 'common.languageModel.used' : 'common.languageModel.unknown', {
        content: t(`common.languageModel.content.${content}`),
      })}
    </AppText>
  );
}
