import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { MedalCellSheet } from '../components/medals/MedalCellSheet';
import { MedalGrid } from '../components/medals/MedalGrid';
import { StreakHistory } from '../components/medals/StreakHistory';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { getMedalGrid, getMedals, type MedalCell } from '../domain/progress/medals';
import { useAccount, useSessions } from '../hooks/useAccount';
import { t } from '../locales/i18n';

export function MedalsScreen() {
  const sessions = useSessions();
  const hasPulled = useStore(useAccount().sync, (state) => state.hasPulled);
  const grid = useMemo(() => getMedalGrid(sessions), [sessions]);
  const [selectedCell, setSelectedCell] = useState<MedalCell | null>(null);
  const cells = grid.flatMap((row) => row.cells);
  const earned = cells.filter((cell) => getMedals(cell).length > 0).length;

  return (
    <Screen
      variant="tab"
      header={
        <TabHeader
          title={t('common.tabs.Medals')}
          subtitle={t('medals.subtitle', { earned, total: cells.length })}
        />
      }
    >
      {!hasPulled && <Notice icon="cloud-download-outline" message={t('medals.history.loading')} />}
      <MedalGrid grid={grid} onSelect={setSelectedCell} />
      <StreakHistory />
      {selectedCell && <MedalCellSheet cell={selectedCell} onClose={() => setSelectedCell(null)} />}
    </Screen>
  );
}
