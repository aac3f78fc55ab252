import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from './Button';

/** Compact outline buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }) {
  return (
    <View style={layout.wrap}>
      {buttons.map((button) => (
        <View key={button.label} style={layout.grow}>
          <Button variant="outline" isCompact {...button} />
        </View>
      ))}
    </View>
  );
}
