export { Text as UnstyledText, View } from 'react-native';
export { GestureHandlerRootView as RootView } from 'react-native-gesture-handler';
