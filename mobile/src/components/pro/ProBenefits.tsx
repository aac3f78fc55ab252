import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';

const BENEFITS = [
  { key: 'feedback', icon: 'chatbubble-ellipses-outline' },
  { key: 'topics', icon: 'library-outline' },
  { key: 'reports', icon: 'stats-chart-outline' },
  { key: 'ads', icon: 'flash-outline' },
] as const;

export function ProBenefits() {
  return (
    <View style={layout.stack}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={layout.row}>
          <IconTile icon={icon} color="accent" />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{t(`pro.benefits.${key}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`pro.benefits.${key}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
