import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useImportDraft } from '../../hooks/imports/useImportDraft';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { describeSource } from './describeSource';

export function SourceSummary({ detail, trailing }: { detail?: string; trailing?: ReactNode }) {
  const { source, job } = useImportDraft();
  const { title, icon } = describeSource(source, job);
  return (
    <Card variant="inset" style={layout.row}>
      <Icon name={icon} size={24} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Card>
  );
}
