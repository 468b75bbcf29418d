import { memo } from 'react';
import { Text } from 'react-native';
import { type } from '../styles/tokens';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  ...type,
  ink: { color: theme.ink },
  softInk: { color: theme.softInk },
}));

/** All of the app's text. `colour` is a theme colour, and `soft` the quieter ink. */
export const Type = memo(function Type({ variant = 'body', soft, colour, style, ...props }) {
  const styles = useStyles();
  const ink = colour ? { color: colour } : styles[soft ? 'softInk' : 'ink'];
  return <Text {...props} style={[styles[variant], ink, style]} />;
});
