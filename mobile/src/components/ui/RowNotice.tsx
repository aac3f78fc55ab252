import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/RowNotice.styles';
import { Notice } from './Notice';

/** A notice about the row above it, inside a list card. */
export function RowNotice(props: ComponentProps<typeof Notice>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Notice {...props} />
    </View>
  );
}
