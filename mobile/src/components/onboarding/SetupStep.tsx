import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/onboarding/SetupStep.styles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Ripples } from '../ui/Ripples';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepIntro } from './StepIntro';

const STEP_COUNT = 2;

interface SetupStepProps {
  number: number;
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  action: { run: () => void; isRunning?: boolean; error?: string | null };
  skipLabel: string;
  onSkip: () => void;
  children?: ReactNode;
}

export function SetupStep({
  number,
  icon,
  title,
  message,
  action,
  children,
  ...props
}: SetupStepProps) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <Screen
      header={
        <ScreenHeader
          leaveAction="none"
          title={t('onboarding.step', { number, total: STEP_COUNT })}
        />
      }
      footer={
        <>
          {action.error ? <Notice tone="danger" message={action.error} /> : null}
          <Button
            label={props.actionLabel}
            onPress={() => action.run()}
            isLoading={action.isRunning}
          />
          <Button label={props.skipLabel} variant="plain" onPress={props.onSkip} />
        </>
      }
    >
      {isShort ? (
        <IconTile icon={icon} color="accent" size={48} />
      ) : (
        <Card variant="hero" style={styles.illustration}>
          <View style={styles.ripples}>
            <Ripples size={400}>
              <Icon name={icon} size={52} color="accent" />
            </Ripples>
          </View>
        </Card>
      )}
      <StepIntro title={title} message={message} />
      {children}
    </Screen>
  );
}
