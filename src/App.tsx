import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ErrorBoundary} from './components/ErrorBoundary';
import {Toast} from './components/Toast';
import {useAppSelector} from './lib/hooks/store';
import {PlatformContext} from './lib/platform/PlatformContext';
import type {Platform} from './lib/platform/types';
import {createRuntime} from './lib/services/runtime';
import {selectSessionStatus} from './lib/store/sessionSlice';
import {RootNavigator} from './navigation/RootNavigator';
import {StorageErrorScreen} from './screens/auth/StorageErrorScreen';
import {createThemedStyles, useIsDarkTheme} from './styles/theme';

interface AppProps {
  platform: Platform;
}

const AppContent = () => {
  const styles = useStyles();
  const isDarkTheme = useIsDarkTheme();
  const sessionStatus = useAppSelector(selectSessionStatus);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      {sessionStatus === 'ready' && (
        <ErrorBoundary>
          {hasRestarted => <RootNavigator isLaunchLinkIgnored={hasRestarted} />}
        </ErrorBoundary>
      )}
      {sessionStatus === 'storageError' && <StorageErrorScreen />}
      <Toast />
    </GestureHandlerRootView>
  );
};

export const App = ({platform}: AppProps) => {
  const [{store, i18n, startServices}] = useState(() =>
    createRuntime(platform),
  );

  useEffect(() => startServices(), [startServices]);

  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppContent />
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </PlatformContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
