import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Backdrop } from './components/Backdrop';
import { ErrorBoundary, FailureView } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { commonText } from './i18n/common';
import { openAppModel, type AppModel } from './model/appModel';
import { AppModelContext } from './model/hooks';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';

function LoadedApp({ services }: { services: Services }) {
  const [model, setModel] = useState<AppModel | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAppModel(services);
    opening.then(setModel, () => setModel('failed'));
    return () => {
      opening.then(
        openedModel => openedModel.close(),
        () => undefined,
      );
    };
  }, [services, attemptCount]);

  function retry() {
    setModel('loading');
    setAttemptCount(count => count + 1);
  }

  if (model === 'loading') {
    return <Backdrop />;
  }
  if (model === 'failed') {
    return <FailureView {...commonText.loadFailed} onRetry={retry} />;
  }
  return (
    <AppModelContext value={model}>
      <RootNavigator />
    </AppModelContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        {/* Trying again reopens the model, which saves a result that was open at the failure. */}
        <ErrorBoundary>
          <LoadedApp services={services} />
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
