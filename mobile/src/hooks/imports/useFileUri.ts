import { useEffect, useState } from 'react';
import { logWarning } from '../../services/logging';
import { useServices } from '../useApp';

/** Returns null until the URI is known, and when the stored file `name` does not exist. */
export function useFileUri(name: string): string | null {
  const { files } = useServices();
  const [resolved, setResolved] = useState<{ name: string; uri: string | null } | null>(null);
  useEffect(() => {
    files.getUri(name).then(
      (uri) => setResolved({ name, uri }),
      (error: unknown) => logWarning(`Locating file "${name}" failed.`, error),
    );
  }, [files, name]);
  return resolved?.name === name ? resolved.uri : null;
}
