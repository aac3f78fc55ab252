import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Screen.styles';

/** Fades content out above a footer, which shows that the screen scrolls further. */
export function FooterFade() {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.footerFade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
