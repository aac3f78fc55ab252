import { useState } from 'react';
import { ProgramAction } from '../components/plan/ProgramAction';
import { ProgramDetails } from '../components/plan/ProgramDetails';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { RenameSheet } from '../components/ui/RenameSheet';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import type { Program } from '../domain/types';
import { useProgramProgress } from '../hooks/plan/usePrograms';
import { useAccount } from '../hooks/useAccount';
import { useConfirm } from '../hooks/useConfirm';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../services/feedback/toast';
import { deleteProgram, saveProgram } from '../store/planActions';

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>) {
  const account = useAccount();
  const confirm = useConfirm();
  const [isRenaming, setIsRenaming] = useState(false);
  const progress = useProgramProgress().find(
    ({ program }) => program.id === route.params.programId,
  );

  async function deleteAfterConfirmation({ id, title }: Program): Promise<void> {
    const isConfirmed = await confirm({
      title: t('plan.program.deleteTitle'),
      message: t('plan.program.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteProgram(account, id);
    showToast(t('plan.program.deleted'));
  }

  if (!progress) {
    return (
      <Screen header={<ScreenHeader />}>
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

  const { program, remainingSteps } = progress;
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
      footer={<ProgramAction currentStep={remainingSteps[0]} />}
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
