import { useSubscription } from '../../hooks/pro/useSubscription';
import { useIsStoreAvailable } from '../../hooks/useIsStoreAvailable';
import { t } from '../../locales/i18n';
import { ActionRow } from '../ui/ActionRow';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';

export function SubscriptionSection() {
  const { isPro, managing, restoring } = useSubscription();
  const isStoreAvailable = useIsStoreAvailable();
  return (
    <Section title={t('settings.subscription')}>
      <ListCard>
        {isPro && isStoreAvailable && (
          <ActionRow icon="card-outline" title={t('pro.manage')} action={managing} />
        )}
        <ActionRow icon="refresh-outline" title={t('pro.restore.action')} action={restoring} />
      </ListCard>
    </Section>
  );
}
