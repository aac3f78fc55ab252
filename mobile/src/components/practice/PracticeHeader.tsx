import { useCancelSession } from '../../hooks/practice/useCancelSession';
import { t } from '../../locales/i18n';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Closing keeps the session, which Today then offers to continue. */
export function PracticeHeader({
  title,
  canCancel = true,
}: {
  title: string;
  canCancel?: boolean;
}) {
  const cancelSession = useCancelSession();
  return (
    <ScreenHeader
      title={title}
      leaveAction="close"
      trailing={
        canCancel && (
          <IconButton
            icon="trash-outline"
            label={t('practice.cancel.label')}
            onPress={cancelSession}
          />
        )
      }
    />
  );
}
