import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { createStore } from '../store';
import { loadSaved } from '../store/savedSlice';
import { loadSettings } from '../store/settingsSlice';
import { darkTheme, lightTheme } from '../styles/themes';
import { Navigator } from './Navigator';

export function App() {
  const [store] = useState(createStore);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    store.dispatch(loadSettings());
    store.dispatch(loadSaved());
  }, [store]);

  return (
    <Provider store={store}>
      <ThemeProvider theme={theme}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.page }}>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <Navigator />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Provider>
  );
}
