import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { heroTheme, ThemeContext, useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Screen.styles';
import { ContentScrollView } from './ContentScrollView';
import { FooterFade } from './FooterFade';

interface ScreenProps {
  /** A tab leaves the bottom inset to the tab bar. A hero screen is navy. */
  variant?: 'stack' | 'tab' | 'hero';
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself; give it `layout.screenContent`. */
  isScrollable?: boolean;
  children: ReactNode;
}

function ScreenFrame({ variant, header, footer, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  const scrolledInset = isScrollable && !footer ? bottomInset : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: bottomInset - scrolledInset },
      ]}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {isScrollable ? (
          <ContentScrollView bottomInset={scrolledInset}>{children}</ContentScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <FooterFade />
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen(props: ScreenProps) {
  const frame = <ScreenFrame {...props} />;
  return props.variant === 'hero' ? <ThemeContext value={heroTheme}>{frame}</ThemeContext> : frame;
}
