import { View } from 'react-native';
import {
  getMedals,
  getNextTier,
  PASS_COUNT_BY_TIER,
  type getMedalGrid,
  type MedalCell,
} from '../../domain/progress/medals';
import { DIFFICULTIES } from '../../domain/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/medals/MedalGrid.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CategoryIcon } from '../ui/CategoryIcon';
import { Ring } from '../ui/Ring';
import { Touchable } from '../ui/Touchable';
import { MedalImage } from '../ui/MedalImage';

function MedalButton({ cell, onPress }: { cell: MedalCell; onPress: () => void }) {
  const styles = useStyles();
  const count = cell.passes.length;
  const tier = getMedals(cell).at(-1)?.tier;
  const nextTier = getNextTier(cell);
  const required = nextTier && PASS_COUNT_BY_TIER[nextTier];
  const label = t('medals.cellLabel', {
    cell: formatCellName(cell),
    medal: tier ? formatMedalName(tier) : t('medals.noMedal'),
    progress: required ? t('medals.progress', { count, required }) : t('medals.passes', { count }),
  });
  return (
    <Touchable label={label} onPress={onPress} style={styles.column}>
      {required ? (
        <Ring progress={count / required} size={42} strokeWidth={2.5}>
          {tier ? (
            <MedalImage tier={tier} size={33} />
          ) : (
            <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {count}/{required}
            </AppText>
          )}
        </Ring>
      ) : (
        <MedalImage tier="gold" size={42} />
      )}
    </Touchable>
  );
}

interface MedalGridProps {
  grid: ReturnType<typeof getMedalGrid>;
  onSelect: (cell: MedalCell) => void;
}

export function MedalGrid({ grid, onSelect }: MedalGridProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={layout.fill} />
        {DIFFICULTIES.map((difficulty) => (
          <View key={difficulty} style={styles.column}>
            <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
              {formatDifficulty(difficulty)}
            </AppText>
          </View>
        ))}
      </View>
      {grid.map(({ category, cells }) => (
        <View key={category} style={styles.row}>
          <View aria-hidden style={[layout.fill, layout.tightRow]}>
            {!isNarrow && <CategoryIcon category={category} size={30} />}
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={layout.shrink}>
              {t(`common.category.${category}`)}
            </AppText>
          </View>
          {cells.map((cell) => (
            <MedalButton key={cell.difficulty} cell={cell} onPress={() => onSelect(cell)} />
          ))}
        </View>
      ))}
    </Card>
  );
}
