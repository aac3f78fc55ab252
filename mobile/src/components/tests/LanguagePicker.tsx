import { View } from 'react-native';
import type { MemorizationTest } from '../../domain/types';
import { SPOKEN_LANGUAGES, useSpokenLanguage } from '../../hooks/tests/useSpokenLanguage';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { Pill } from '../ui/Pill';

interface LanguagePickerProps {
  test: MemorizationTest;
  isReversed: boolean;
  onPicked: () => void;
}

export function LanguagePicker({ test, isReversed, onPicked }: LanguagePickerProps) {
  const { language, setLanguage } = useSpokenLanguage(test, isReversed);
  return (
    <View style={[layout.wrap, { rowGap: 0 }]}>
      {SPOKEN_LANGUAGES.map((option) => (
        <Pill
          key={option}
          label={t(`tests.language.names.${option}`)}
          isSelected={option === language}
          onPress={() => {
            setLanguage(option);
            onPicked();
          }}
        />
      ))}
    </View>
  );
}
