import type { ReactNode } from 'react';
import { useImportDraft } from '../../hooks/imports/useImportDraft';
import { useStyles } from '../../styles/imports/SourceSummary.styles';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { describeSource } from './describeSource';

export function SourceSummary({ detail, trailing }: { detail?: string; trailing?: ReactNode }) {
  const styles = useStyles();
  const { source, job } = useImportDraft();
  const { title, icon } = describeSource(source, job);
  return (
    <Card variant="inset" style={styles.card}>
      <ListRow
        leading={<Icon name={icon} size={24} />}
        title={title}
        subtitle={detail}
        trailing={trailing}
      />
    </Card>
  );
}
