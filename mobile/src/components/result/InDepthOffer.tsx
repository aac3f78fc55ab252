import { View } from 'react-native';
import type { PracticeSession } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { requestInDepthScore } from '../../store/sessionActions';
import { layout } from '../../styles/layout';
import { Button } from '../ui/Button';
import { LanguageModelNote } from '../ui/LanguageModelNote';

/** For a session that was submitted before the user had Pro. */
export function InDepthOffer({ session }: { session: PracticeSession }) {
  const account = useAccount();
  return (
    <View style={layout.tightStack}>
      <Button
        label={t('result.inDepth.request')}
        variant="outline"
        icon="sparkles-outline"
        onPress={() => void requestInDepthScore(account, session)}
      />
      <LanguageModelNote content="transcript" />
    </View>
  );
}
