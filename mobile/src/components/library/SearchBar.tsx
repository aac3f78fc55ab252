import { TextInput, View } from 'react-native';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/library/SearchBar.styles';
import { useTheme } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchBarProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ label, query, onChange }: SearchBarProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.bar}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('library.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
