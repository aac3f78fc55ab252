import { View } from 'react-native';
import {
  getMedals,
  getNextTier,
  PASS_COUNT_BY_TIER,
  type getMedalGrid,
  type MedalCell,
} from '../../domain/progress/medals';
import { DIFFICULTIES } from '../../domain/types';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/medals/MedalGrid.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CategoryIcon } from '../ui/CategoryIcon';
import { MedalImage } from '../ui/MedalImage';
import { Ring } from '../ui/Ring';
import { Touchable } from '../ui/Touchable';

const MEDAL_SIZE = 42;
const LARGE_MEDAL_SIZE = 68;
/** The share of the ring's diameter that an earned medal fills. */
const MEDAL_SHARE = 0.78;

function MedalButton({ cell, onPress }: { cell: MedalCell; onPress: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const size = isLargeText ? LARGE_MEDAL_SIZE : MEDAL_SIZE;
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
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.column, isLargeText && styles.wideColumn]}
    >
      {required ? (
        <Ring progress={count / required} size={size} strokeWidth={2.5}>
          {tier ? (
            <MedalImage tier={tier} size={size * MEDAL_SHARE} />
          ) : (
            <AppText variant="label" color="textSecondary">
              {count}/{required}
            </AppText>
          )}
        </Ring>
      ) : (
        <MedalImage tier="gold" size={size} />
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
  // With large text, a category's name takes a line of its own above its medals.
  const isLargeText = useIsLargeText();
  return (
    <Card style={isLargeText ? undefined : styles.card}>
      <View aria-hidden style={styles.row}>
        {DIFFICULTIES.map((difficulty) => (
          <View key={difficulty} style={[styles.column, isLargeText && styles.wideColumn]}>
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={isLargeText ? 1.6 : 1}
            >
              {formatDifficulty(difficulty)}
            </AppText>
          </View>
        ))}
      </View>
      {grid.map(({ category, cells }) => (
        <View key={category} style={styles.row}>
          <View aria-hidden style={[layout.tightRow, isLargeText ? styles.wideName : layout.fill]}>
            {(isLargeText || !isNarrow) && <CategoryIcon category={category} size={30} />}
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={isLargeText ? 2 : 1.2}
              style={layout.shrink}
            >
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
