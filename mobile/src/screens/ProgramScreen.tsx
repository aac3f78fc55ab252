import { useState } from 'react';
import { ProgramActions } from '../components/plan/ProgramActions';
import { ProgramDetails } from '../components/plan/ProgramDetails';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { RenameSheet } from '../components/ui/RenameSheet';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useProgramDeletion } from '../hooks/plan/useProgramDeletion';
import { useProgramProgress } from '../hooks/plan/usePrograms';
import { useAccount } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { saveProgram } from '../store/planActions';

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>) {
  const account = useAccount();
  const deleteAfterConfirmation = useProgramDeletion(navigation.goBack);
  const [isRenaming, setIsRenaming] = useState(false);
  const progress = useProgramProgress().find(
    ({ program }) => program.id === route.params.programId,
  );

  if (!progress) {
    return (
      <Screen header={<ScreenHeader title={t('plan.program.title')} />}>
        <EmptyState
          icon="map-outline"
          title={t('plan.program.missing.title')}
          message={t('plan.program.missing.message')}
        >
          <Button
            label={t('plan.program.missing.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { program } = progress;
  const renameButton = (
    <IconButton
      icon="create-outline"
      label={t('plan.program.rename')}
      onPress={() => setIsRenaming(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('plan.program.title')} trailing={renameButton} />}
      footer={<ProgramActions progress={progress} />}
    >
      <ProgramDetails progress={progress} onDelete={() => void deleteAfterConfirmation(program)} />
      {isRenaming && (
        <RenameSheet
          heading={t('plan.program.rename')}
          label={t('plan.program.name')}
          initialTitle={program.title}
          onRename={(title) => saveProgram(account, { ...program, title })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
