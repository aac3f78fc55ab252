import { t } from '../../locales/i18n';
import { showToast } from '../../services/feedback/toast';
import { logWarning } from '../../services/logging';
import { recoverPendingPhotos } from '../../store/importSourceActions';
import { useAccount } from '../useAccount';
import { useForeground } from '../useForeground';

/** Adds the photo that was being taken when Android killed the app to the import draft. */
export function usePendingPhotoRecovery(): void {
  const account = useAccount();
  useForeground(() => {
    recoverPendingPhotos(account).then(
      (isRecovered) => isRecovered && showToast(t('imports.selection.recovered')),
      (error: unknown) => logWarning('Recovering a pending photo failed.', error),
    );
  });
}
