import { StyleSheet } from 'react-native';
import { space } from '../styles/tokens';
import { Type } from './Type';

const NO_BREAK_SPACE = '\u00a0';

const styles = StyleSheet.create({ line: { paddingHorizontal: space.l, paddingVertical: space.xs } });

/** What a result was calculated from. A line breaks between inputs, never inside one. */
export const Givens = ({ givens }) => (
  <Type variant="small" soft style={styles.line}>
    {`From ${givens.map((given) => given.replace(/ /g, NO_BREAK_SPACE)).join(',  ')}`}
  </Type>
);
