import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { Icon } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Section } from '../components/ui/Section';
import { useServerConfig } from '../hooks/useApp';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { document } = route.params;
  const isPrivacy = document === 'privacy';
  // While the configuration is unknown, the text assumes that a model may be in use.
  const modelUsage = useServerConfig()?.usesLanguageModel === false ? 'unused' : 'used';
  return (
    <Screen header={<ScreenHeader title={t(`legal.${document}.title`)} />}>
      <Card variant="hero">
        <Icon
          name={isPrivacy ? 'lock-closed-outline' : 'document-text-outline'}
          size={26}
          color="accent"
        />
        <AppText variant="section">{t(`legal.${document}.summary`)}</AppText>
      </Card>
      {t(`legal.${document}.sections`, { returnObjects: true }).map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Section>
      ))}
      {isPrivacy && (
        <Section title={t('legal.privacy.languageModel.heading')}>
          <AppText color="textSecondary" selectable>
            {t(`legal.privacy.languageModel.${modelUsage}`)}
          </AppText>
        </Section>
      )}
    </Screen>
  );
}
