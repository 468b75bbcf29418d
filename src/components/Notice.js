import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { size, space } from '../styles/tokens';
import { useAnnouncement } from './announcements';
import { Icon } from './icons';
import { Type } from './Type';

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderLeftWidth: size.roleBar,
  },
  words: { flex: 1 },
});

/** A caution, or with `isError` a failure. */
export function Notice({ headline, detail, isError, ...props }) {
  const theme = useTheme();
  useAnnouncement(props.role === 'alert' && `${headline}. ${detail}`);
  const { ink, fill } = isError ? theme.roles.invalid : theme.caution;
  return (
    <View {...props} style={[styles.band, { backgroundColor: fill, borderLeftColor: ink }]}>
      <Icon name="caution" colour={ink} size={20} />
      <View style={styles.words}>
        {headline ? (
          <Type variant="strong" colour={ink}>
            {headline}
          </Type>
        ) : null}
        {detail ? (
          <Type variant="unit" colour={ink}>
            {detail}
          </Type>
        ) : null}
      </View>
    </View>
  );
}
