import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { darkTheme, lightTheme } from '../styles/themes';

/**
 * A hook for a style sheet that is made once for each theme. It is for what a key or Calc draws,
 * where a styled component's parsing on each render would be felt.
 */
export function themedStyles(build) {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
