import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { type } from '../styles/tokens';

const variants = StyleSheet.create(type);

/** All of the app's text. `colour` is a theme colour, and `soft` the quieter ink. */
export function Type({ variant = 'body', soft, colour, style, ...props }) {
  const theme = useTheme();
  const color = colour ?? (soft ? theme.softInk : theme.ink);
  return <Text {...props} style={[variants[variant], { color }, style]} />;
}
