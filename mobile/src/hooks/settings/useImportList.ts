import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
import type { ImportSummary } from '../../services/api/generated';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';

/** Imports live only on the server, so the list loads on focus and on reconnection. */
export function useImportList() {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const [imports, setImports] = useState<ImportSummary[] | null>(null);
  const [error, setError] = useState<string | null>(null);

  const loadImports = useCallback(() => {
    setError(null);
    api.listImports().then(
      ({ data }) => setImports(data),
      (cause: unknown) => setError(getErrorMessage(cause, t('settings.saved.offline'))),
    );
  }, [api]);
  useFocusEffect(
    useCallback(() => {
      if (isOnline) loadImports();
      else setError(t('settings.saved.offline'));
    }, [isOnline, loadImports]),
  );

  return {
    imports: imports ?? [],
    isLoading: imports === null && error === null,
    error,
    loadImports,
    removeImport: (importId: string) =>
      setImports((current) => current?.filter(({ id }) => id !== importId) ?? null),
  };
}
