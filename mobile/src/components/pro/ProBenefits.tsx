import { View } from 'react-native';
import { useIsShort } from '../../hooks/useIsShort';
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

/** Where room is short, it shows the titles only, so that the plans stay in view. */
export function ProBenefits() {
  const isShort = useIsShort();
  return (
    <View style={isShort ? layout.tightStack : layout.stack}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={layout.row}>
          <IconTile icon={icon} color="accent" size={isShort ? 28 : 40} />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{t(`pro.benefits.${key}.title`)}</AppText>
            {!isShort && (
              <AppText variant="caption" color="textSecondary">
                {t(`pro.benefits.${key}.detail`)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
