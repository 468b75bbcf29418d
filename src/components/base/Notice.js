import { shape, space } from '../../styles/tokens';
import { useAnnouncement } from '../device/announcements';
import { View } from '../device/primitives';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

const band = ({ ink, fill }) => ({
  paddingVertical: space.s,
  paddingHorizontal: space.m,
  borderLeftWidth: shape.roleBar,
  borderLeftColor: ink,
  backgroundColor: fill,
});

const useStyles = themedStyles((theme) => ({
  caution: band(theme.caution),
  invalid: band(theme.roles.invalid),
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
}));

/** A caution, or with `isError` a failure. Its `children` are the buttons that lead on from it. */
export function Notice({ headline, detail, isError, children, ...props }) {
  const styles = useStyles();
  const ink = isError ? 'invalid' : 'caution';
  useAnnouncement(props.role === 'alert' && [headline, detail].filter(Boolean).join('. '));
  return (
    <View {...props} style={styles[ink]}>
      {headline ? (
        <Text variant="strong" ink={ink}>
          {headline}
        </Text>
      ) : null}
      {detail ? (
        <Text variant="unit" ink={ink}>
          {detail}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
