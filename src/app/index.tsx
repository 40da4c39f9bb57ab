/** @file The root component. An entry point supplies the services. */

import type { ReactElement } from 'react';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { QueryProvider } from '../providers/QueryProvider';
import { RootProvider } from '../providers/RootProvider';
import type { Services } from '../services/createServices';
import { Toast } from './components/Toast';
import { UserServicesContext } from './context/ServicesContext';
import { RootNavigation } from './navigation/RootNavigation';
import { ErrorScreen } from './pages/Startup/ErrorScreen';
import { LaunchScreen } from './pages/Startup/LaunchScreen';

type Props = { services: Services };

function SessionContent({ services }: Props): ReactElement {
  const { status, userServices } = useStore(services.session);
  if (status === 'starting') return <LaunchScreen />;
  if (status === 'failed') return <ErrorScreen onRetry={() => void services.resolveSession()} />;

  // The key discards the query cache and navigation state of the previous user.
  return (
    <UserServicesContext key={userServices?.user.id} value={userServices}>
      <QueryProvider>
        <RootNavigation />
      </QueryProvider>
    </UserServicesContext>
  );
}

export function App({ services }: Props): ReactElement {
  return (
    <RootProvider services={services}>
      <StatusBar style="light" />
      <ErrorBoundary
        onError={(error) => services.platform.logError('render', error)}
        fallbackRender={({ resetErrorBoundary }) => <ErrorScreen onRetry={resetErrorBoundary} />}
      >
        <SessionContent services={services} />
      </ErrorBoundary>
      <Toast />
    </RootProvider>
  );
}
