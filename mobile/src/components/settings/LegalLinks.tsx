import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/settings/LegalLinks.styles';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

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
