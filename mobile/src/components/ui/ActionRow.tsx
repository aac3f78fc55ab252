import { ActivityIndicator } from 'react-native';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../styles/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowIcon } from './RowIcon';
import { RowNotice } from './RowNotice';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  action: AsyncAction<[]>;
}

/** A row that runs `action`, and shows its progress and its failure. */
export function ActionRow({ icon, title, subtitle, isDestructive, action }: ActionRowProps) {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : undefined;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        titleColor={color}
        leading={<RowIcon icon={icon} color={color} />}
        trailing={action.isRunning && <ActivityIndicator color={colors.textSecondary} />}
        onPress={() => action.run()}
      />
      {action.error ? <RowNotice tone="danger" message={action.error} /> : null}
    </>
  );
}
