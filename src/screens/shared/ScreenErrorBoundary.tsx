import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { contentStyle } from '../../ui/Screen';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView style={[layout.fill, contentStyle, layout.stack]}>
      <EmptyState
        icon="alert-outline"
        title="This screen ran into a problem"
        message="Your rifles and loads are safe. Try again, or go back."
      />
      {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
      <Button variant="primary" label="Try again" onPress={resetErrorBoundary} />
    </SafeAreaView>
  );
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={(error) => system.logError('Rendering a screen failed', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

/**
 * A navigator's `screenLayout`. With a boundary around each screen, a failure keeps the store, the
 * other screens and the rifle draft.
 */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
