import { useDeletion, useSignOut } from '../../hooks/settings/useAccountActions';
import { t } from '../../locales/i18n';
import { ActionRow } from '../ui/ActionRow';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';

export function AccountSection() {
  const signingOut = useSignOut();
  const deletingHistory = useDeletion('deleteHistory');
  const deletingAccount = useDeletion('deleteAccount');
  return (
    <Section title={t('settings.account')}>
      <ListCard>
        <ActionRow
          icon="log-out-outline"
          title={t('settings.signOut.action')}
          action={signingOut}
        />
        <ActionRow
          icon="trash-outline"
          title={t('settings.deleteHistory.action')}
          isDestructive
          action={deletingHistory}
        />
        <ActionRow
          icon="person-remove-outline"
          title={t('settings.deleteAccount.action')}
          isDestructive
          action={deletingAccount}
        />
      </ListCard>
    </Section>
  );
}
