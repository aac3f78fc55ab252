import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getLocalDate } from '../../domain/time/localDate';
import { useSubscription } from '../../hooks/pro/useSubscription';
import { useUser } from '../../hooks/useAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/settings/ProfileCard.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';

/** A long address wraps before its domain, and a part that is still too long is truncated. */
function EmailAddress({ email }: { email: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={email} style={styles.email}>
      {email.split(/(?=@)/).map((part) => (
        <AppText
          key={part}
          variant="bodyStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={layout.shrink}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}

function Avatar({ email }: { email: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, layout.center]}>
      <AppText variant="heading" color="onAction">
        {[...email][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

export function ProfileCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { email, createdAt, timezone } = useUser();
  const { isPro, statusText } = useSubscription();
  const month = formatLocalDate(getLocalDate(Date.parse(createdAt), timezone), 'MMMM yyyy');
  return (
    <Card variant="hero" style={styles.card}>
      <View style={layout.row}>
        {!isLargeText && <Avatar email={email} />}
        <View style={layout.fill}>
          <EmailAddress email={email} />
          <AppText variant="caption" color="textSecondary">
            {t('settings.memberSince', { month })}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={layout.tightStack}>
        <View style={layout.tightRow}>
          {isPro && <Icon name="sparkles" size={16} color="streak" />}
          <AppText variant="bodyStrong">{t(isPro ? 'pro.name' : 'pro.free.title')}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {statusText}
        </AppText>
      </View>
      {!isPro && (
        <Button
          label={t('pro.free.seePlans')}
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}
