import { useState } from 'react';
import type { MemorizationTest } from '../../domain/types';
import { useAnkiExport, useTestDeletion } from '../../hooks/tests/useTestActions';
import { t } from '../../locales/i18n';
import { ActionRow } from '../ui/ActionRow';
import { BottomSheet } from '../ui/BottomSheet';
import { ListCard } from '../ui/ListCard';
import { LanguagePicker } from './LanguagePicker';
import { LanguageRow } from './LanguageRow';

export function TestOptions({ test, isReversed }: { test: MemorizationTest; isReversed: boolean }) {
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const exporting = useAnkiExport(test);
  const deleting = useTestDeletion(test);
  const closePicker = () => setIsPickingLanguage(false);
  return (
    <>
      <ListCard>
        <LanguageRow
          test={test}
          isReversed={isReversed}
          onPress={() => setIsPickingLanguage(true)}
        />
        <ActionRow
          icon="share-outline"
          title={t('tests.overview.share')}
          subtitle={t('tests.overview.shareDetail')}
          action={exporting}
        />
        <ActionRow
          icon="trash-outline"
          title={t('tests.deletion.action')}
          isDestructive
          action={deleting}
        />
      </ListCard>
      <BottomSheet
        isVisible={isPickingLanguage}
        title={t('tests.language.title')}
        onClose={closePicker}
      >
        <LanguagePicker test={test} isReversed={isReversed} onPicked={closePicker} />
      </BottomSheet>
    </>
  );
}
