import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import type { ProgramDraft } from '../../services/api/generated';
import { editGoalProgram } from '../../store/goalActions';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { RenameSheet } from '../ui/RenameSheet';

export function GoalSummary({
  program,
  passedCount,
}: {
  program: ProgramDraft;
  passedCount: number;
}) {
  const account = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  const details = [
    t('goal.preview.summary', { count: program.steps.length }),
    passedCount > 0 && t('goal.preview.passedCount', { count: passedCount }),
  ];
  return (
    <>
      <Card variant="hero">
        <AppText role="heading" variant="heading">
          {program.title}
        </AppText>
        <View style={layout.row}>
          <AppText variant="caption" color="textSecondary" style={layout.fill}>
            {details.filter(Boolean).join('\n')}
          </AppText>
          <IconButton
            icon="create-outline"
            label={t('plan.program.rename')}
            onPress={() => setIsRenaming(true)}
          />
        </View>
      </Card>
      {isRenaming && (
        <RenameSheet
          heading={t('plan.program.rename')}
          label={t('plan.program.name')}
          initialTitle={program.title}
          onRename={(title) => editGoalProgram(account, () => ({ title }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
