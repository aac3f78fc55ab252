import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Topic } from '../../domain/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { motion } from '../../styles/theme';
import { useStyles } from '../../styles/today/TopicHero.styles';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ICON_BY_CATEGORY } from '../ui/CategoryIcon';
import { Icon, type IconName } from '../ui/Icon';
import { Ripples } from '../ui/Ripples';

interface TopicHeroProps {
  topic: Topic;
  overline: string;
  details: { icon: IconName; text: string }[];
  /** The buttons. */
  children: ReactNode;
}

export function TopicHero({ topic, overline, details, children }: TopicHeroProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Card variant="hero">
      <View style={[styles.ripples, isNarrow && styles.cornerRipples]}>
        <Ripples size={230}>
          {!isNarrow && <Icon name={ICON_BY_CATEGORY[topic.category]} size={34} color="accent" />}
        </Ripples>
      </View>
      <View style={[layout.wrap, !isNarrow && styles.besideIcon]}>
        <Badge label={t(`common.category.${topic.category}`)} tone="accent" />
        <Badge
          label={formatDifficulty(topic.difficulty)}
          tone="warning"
          icon="speedometer-outline"
        />
      </View>
      <Animated.View
        key={topic.id}
        entering={FadeIn.duration(motion.durationMs)}
        style={layout.tightStack}
      >
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} testID="hero-topic-title">
          {topic.title}
        </AppText>
      </Animated.View>
      <View style={styles.details}>
        {details.map(({ icon, text }) => (
          <View key={icon} style={styles.detail}>
            <Icon name={icon} size={15} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={layout.shrink}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}
