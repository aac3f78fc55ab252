import { useDeletion, useSignOut } from '../../hooks/settings/useAccountActions';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { ActionRow } from './ActionRow';

export function AccountSection() {
  const signingOut = useSignOut();
  const deletingHistory = useDeletion('deleteHistory');
  const deletingAccount = useDeletion('deleteAccount');
  return (
    <Section title={t('settings.account')}>
      <Card variant="list">
        <ActionRow
          icon="log-out-outline"
          title={t('settings.signOut.action')}
          action={signingOut}
        />
        <Divider />
        <ActionRow
          icon="trash-outline"
          title={t('settings.deleteHistory.action')}
          isDestructive
          action={deletingHistory}
        />
        <Divider />
        <ActionRow
          icon="person-remove-outline"
          title={t('settings.deleteAccount.action')}
          isDestructive
          action={deletingAccount}
        />
      </Card>
    </Section>
  );
}
