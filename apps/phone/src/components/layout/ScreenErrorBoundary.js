import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../../design-system';
import { removeInactiveResponses } from '../../services/cache';
import Body from './Body';
import Screen from './Screen';

function ErrorFallback({ resetErrorBoundary }) {
  const queryClient = useQueryClient();
  const resetScreen = () => {
    // Cached data may have caused the error, so the now inactive queries are removed.
    removeInactiveResponses(queryClient);
    resetErrorBoundary();
  };
  return (
    <Screen header={useNavigation().canGoBack() ? undefined : null}>
      <Body centered>
        <EmptyState
          icon="golf-outline"
          tone="warning"
          title="This screen hit a problem"
          body="Your seats, orders and messages are safe."
          action={{ title: 'Try again', onPress: resetScreen }}
        />
      </Body>
    </Screen>
  );
}

/** Confines a render error to the screen that threw it. */
export default function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
