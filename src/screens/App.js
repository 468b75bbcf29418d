import { useEffect, useState } from 'react';
import { AppState, StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { RootView } from '../components/device/primitives';
import { createStore } from '../store';
import { loadDrafts } from '../store/calculator/slice';
import { writeDrafts } from '../store/draftsSlice';
import { loadSaved } from '../store/savedSlice';
import { loadSettings } from '../store/settingsSlice';
import { THEMES } from '../styles/themes';
import { isTight } from '../styles/tokens';
import { Navigator } from './Navigator';

export function App() {
  const [store] = useState(createStore);
  const themes = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = isTight(useWindowDimensions()) ? themes.tight : themes.regular;

  useEffect(() => {
    store.dispatch(loadSettings());
    store.dispatch(loadDrafts());
    store.dispatch(loadSaved());
    // Out of the foreground the app may be ended at any moment, and another browser tab may change the saved list.
    const subscription = AppState.addEventListener('change', (state) =>
      store.dispatch(state === 'active' ? loadSaved() : writeDrafts()),
    );
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <ThemeProvider theme={theme}>
        <RootView style={{ flex: 1, backgroundColor: theme.page }}>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <Navigator />
          </SafeAreaProvider>
        </RootView>
      </ThemeProvider>
    </Provider>
  );
}
