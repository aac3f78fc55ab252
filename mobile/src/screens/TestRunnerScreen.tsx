import { useStore } from 'zustand';
import { TestOverview } from '../components/tests/TestOverview';
import { TestQuestion } from '../components/tests/TestQuestion';
import { TestResult } from '../components/tests/TestResult';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { isRunFinished } from '../domain/tests/testRun';
import { useTestRun } from '../hooks/tests/useTestRun';
import { useAccount } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';

export function TestRunnerScreen({ route, navigation }: ScreenProps<'TestRunner'>) {
  const { testId } = route.params;
  const test = useStore(useAccount().plan, ({ tests }) => tests.find(({ id }) => id === testId));
  const run = useTestRun(testId);

  if (!test) {
    return (
      <Screen header={<ScreenHeader title={t('tests.title')} />}>
        <EmptyState
          icon="albums-outline"
          title={t('tests.missing.title')}
          message={t('tests.missing.message')}
        >
          <Button label={t('tests.missing.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!run) return <TestOverview test={test} />;
  if (isRunFinished(run)) return <TestResult test={test} run={run} />;
  return <TestQuestion test={test} run={run} />;
}
