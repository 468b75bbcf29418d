import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { THEMES } from '../../styles/themes';

const EVERY_THEME = Object.values(THEMES).flatMap(Object.values);

/** How every component is styled: a hook for a style sheet that is made once for each theme. */
export function themedStyles(build) {
  const sheets = new Map(EVERY_THEME.map((theme) => [theme.name, StyleSheet.create(build(theme))]));
  return function useStyles() {
    return sheets.get(useTheme().name);
  };
}

export const ruled = (theme) => ({ borderBottomWidth: 1, borderBottomColor: theme.rule });

/**
 * For a child that fills its row, but wraps it sooner than be narrower than `least`. It must not shrink, or Yoga would
 * ignore its basis.
 */
export const fillsOrWraps = (least) => ({ flexGrow: 1, flexBasis: least, maxWidth: '100%' });
