import { space } from '../../styles/tokens';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { Touchable } from '../touch/Touchable';

const useStyles = themedStyles((theme) => ({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: theme.raised,
    ...ruled(theme),
  },
  caution: { backgroundColor: theme.caution.fill },
  words: { textAlign: 'right' },
  action: { textDecorationLine: 'underline' },
}));

/** A strip under a row, with one thing that a tap would do to it. */
export function Suggestion({ lead, label, isCaution, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.strip, isCaution && styles.caution]}>
      <Text variant="unit" ink={isCaution ? 'caution' : 'soft'} style={styles.words}>
        {lead ? `${lead} ` : null}
        <Text variant="strong" style={styles.action}>
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}
