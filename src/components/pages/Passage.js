import { space } from '../../styles/tokens';
import { Heading } from '../base/layout';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';

const useStyles = themedStyles((theme) => ({
  entry: { paddingVertical: space.s, paddingHorizontal: space.l, ...ruled(theme) },
}));

/** A heading over ruled entries, each plain text or { term, text, aside }. */
export function Passage({ heading, entries }) {
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <>
      <Heading>{heading}</Heading>
      {entries.map((entry, index) => (
        <View key={index} style={styles.entry}>
          {entry.term ? <Text variant="strong">{entry.term}</Text> : null}
          <Text selectable>{entry.text ?? entry}</Text>
          {entry.aside ? (
            <Text variant="unit" ink="soft">
              {entry.aside}
            </Text>
          ) : null}
        </View>
      ))}
    </>
  );
}
