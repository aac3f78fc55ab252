import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/StatRow.styles';
import { AppText } from './AppText';
import { Card } from './Card';

interface Stat {
  value: string;
  label: string;
}

/** Up to three figures, side by side. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  return (
    <Card variant="inset" style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={layout.fill}>
          <AppText variant="heading" align="center">
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
