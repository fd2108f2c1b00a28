import axios from 'axios';
import { useEffect, useState, type FC } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ui';
import { RuntimeContext } from './hooks/useRuntime';
import { Gates } from './navigation/Gates';
import type { BuildSettings, Services } from './services';
import { createRuntime } from './sync/runtime';

interface Props {
  services: Services;
  settings: BuildSettings;
}

export const App: FC<Props> = ({ services, settings }) => {
  const [runtime] = useState(() => ({
    ...createRuntime(services, axios.create({ baseURL: settings.serverUrl })),
    settings,
  }));

  useEffect(() => {
    void runtime.start();
    return runtime.stop;
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <CrashBoundary>
              <Gates />
            </CrashBoundary>
          </Provider>
        </RuntimeContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
