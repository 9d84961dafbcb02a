import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import { useStoreLoader } from './src/hooks/useStoreLoader';
import { i18n } from './src/localization/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { UnreadableDataScreen } from './src/screens/UnreadableDataScreen';
import type { AppServices } from './src/services/AppServices';
import { Colors } from './src/theme';

export function App({ services }: { services: AppServices }) {
  const { store, hasFailed, retryLoad, skipUnreadableData } =
    useStoreLoader(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StatusBar barStyle="dark-content" />
            {hasFailed && (
              <UnreadableDataScreen
                onRetry={retryLoad}
                onSkip={skipUnreadableData}
              />
            )}
            {store && (
              <Provider store={store}>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </Provider>
            )}
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Colors.background },
});
