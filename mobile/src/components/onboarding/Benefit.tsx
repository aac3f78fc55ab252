import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export function Benefit({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={layout.row}>
      <Icon name={icon} color="accent" />
      <AppText style={layout.fill}>{text}</AppText>
    </View>
  );
}
