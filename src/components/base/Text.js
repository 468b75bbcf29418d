import { memo } from 'react';
import { type } from '../../styles/tokens';
import { UnstyledText } from '../device/primitives';
import { themedStyles } from './themedStyles';

/** The colours that text and icons may have, by name. */
export const inksOf = ({ ink, softInk, onCover, cover, page, caution, roles }) => ({
  plain: ink,
  soft: softInk,
  onCover,
  cover,
  page,
  caution: caution.ink,
  ...Object.fromEntries(Object.entries(roles).map(([role, colours]) => [role, colours.ink])),
});

const useStyles = themedStyles((theme) => ({
  ...type,
  ...Object.fromEntries(Object.entries(inksOf(theme)).map(([name, color]) => [name, { color }])),
}));

/** All of the app's text. */
export const Text = memo(function Text({ variant = 'body', ink = 'plain', style, ...props }) {
  const styles = useStyles();
  return <UnstyledText {...props} style={[styles[variant], styles[ink], style]} />;
});
