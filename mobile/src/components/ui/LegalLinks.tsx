import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/ui/LegalLinks.styles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LEGAL_DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          label={t(`legal.${document}.link`)}
          onPress={() => navigation.navigate('Legal', { document })}
        >
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`legal.${document}.link`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
