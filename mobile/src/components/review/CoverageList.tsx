import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

interface CoverageListProps {
  kind: 'gained' | 'lost';
  terms: string[];
  points: string[];
}

export function CoverageList({ kind, terms, points }: CoverageListProps) {
  if (terms.length + points.length === 0) return null;
  const isGained = kind === 'gained';
  return (
    <View testID={`${kind}-content`} style={layout.stack}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t(`plan.comparison.${kind}`)}
      </AppText>
      {points.map((point) => (
        <View key={point} style={layout.tightRow}>
          <Icon
            name={isGained ? 'checkmark-circle' : 'remove-circle-outline'}
            color={isGained ? 'success' : 'textSecondary'}
          />
          <AppText style={layout.fill}>{point}</AppText>
        </View>
      ))}
      {terms.length > 0 && (
        <View style={layout.wrap}>
          {terms.map((term) => (
            <Badge
              key={term}
              label={term}
              tone={isGained ? 'success' : 'outline'}
              icon={isGained ? 'checkmark' : 'remove'}
            />
          ))}
        </View>
      )}
    </View>
  );
}
