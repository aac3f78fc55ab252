import type { MemorizationTest } from '../../domain/types';
import { useSpokenLanguage } from '../../hooks/tests/useSpokenLanguage';
import { t } from '../../locales/i18n';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';

interface LanguageRowProps {
  test: MemorizationTest;
  isReversed: boolean;
  onPress: () => void;
}

export function LanguageRow({ test, isReversed, onPress }: LanguageRowProps) {
  const { language } = useSpokenLanguage(test, isReversed);
  return (
    <ListRow
      title={t('tests.language.title')}
      subtitle={t(`tests.language.names.${language}`)}
      leading={<RowIcon icon="mic-outline" />}
      onPress={onPress}
    />
  );
}
