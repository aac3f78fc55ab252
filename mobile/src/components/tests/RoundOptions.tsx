import { useState } from 'react';
import type { MemorizationTest } from '../../domain/types';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { endRound } from '../../store/testRunActions';
import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { LanguagePicker } from './LanguagePicker';
import { LanguageRow } from './LanguageRow';

interface RoundOptionsProps {
  test: MemorizationTest;
  isReversed: boolean;
}

export function RoundOptions({ test, isReversed }: RoundOptionsProps) {
  const account = useAccount();
  const [page, setPage] = useState<'menu' | 'language' | null>(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tests.question.options')}
        onPress={() => setPage('menu')}
      />
      {page && (
        <BottomSheet
          isVisible
          title={t(page === 'menu' ? 'tests.question.options' : 'tests.language.title')}
          onClose={() => setPage(null)}
        >
          {page === 'language' ? (
            <LanguagePicker test={test} isReversed={isReversed} onPicked={() => setPage(null)} />
          ) : (
            <ListCard>
              <LanguageRow
                test={test}
                isReversed={isReversed}
                onPress={() => setPage('language')}
              />
              <ListRow
                title={t('tests.question.end')}
                subtitle={t('tests.question.endDetail')}
                leading={<RowIcon icon="flag-outline" />}
                trailing={false}
                onPress={() => endRound(account, test.id)}
              />
            </ListCard>
          )}
        </BottomSheet>
      )}
    </>
  );
}
