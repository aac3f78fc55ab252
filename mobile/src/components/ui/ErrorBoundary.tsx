import { Component, type ReactNode } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { darkTheme, lightTheme, ThemeContext } from '../../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={layout.screenContent}
      >
        <EmptyState
          icon="refresh-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.crash.action')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ThemeContext>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
