import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';

export function StepIntro({ title, message }: { title: string; message: string }) {
  return (
    <View style={layout.stack}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
