import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { font, shape, space } from '../../styles/tokens';
import { useAnnouncement } from '../device/announcements';
import { View } from '../device/primitives';
import { Text } from './Text';
import { themedStyles } from './themedStyles';

const useStyles = themedStyles((theme) => ({
  input: {
    minHeight: theme.size.touch,
    marginTop: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: shape.radius,
    backgroundColor: theme.raised,
    color: theme.ink,
    fontFamily: font.regular,
    // Below 16 points a phone's browser zooms in on the field.
    fontSize: 16,
  },
  lines: { minHeight: 1.4 * theme.size.touch, maxHeight: 3 * theme.size.touch, textAlignVertical: 'top' },
}));

export function TextField({ label, problem, ...props }) {
  const styles = useStyles();
  useAnnouncement(problem);
  return (
    <View>
      <Text variant="unit" ink="soft">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={useTheme().softInk}
        style={[styles.input, props.multiline && styles.lines]}
        {...props}
      />
      {problem ? (
        <Text variant="unit" role="alert" ink="invalid">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}
