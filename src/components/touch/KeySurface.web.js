import { View } from '../device/primitives';
import { themedStyles } from '../base/themedStyles';
import { Touchable } from './Touchable';
import { PAD_GROUP, useThumbKey } from './useThumbKey';

const useStyles = themedStyles(() => ({ key: { touchAction: 'none' } }));

const keepFocus = (event) => event.preventDefault();

/** A mouse on a key leaves the browser's focus on the field, so that Enter does not press that key again. */
export const KeyTray = (props) => <View {...props} onMouseDown={keepFocus} />;

/** Its touches are left to `trackThumbs`. */
export const KeySurface = ({ style, ...props }) => (
  <Touchable
    {...props}
    ref={useThumbKey(props.onPress)}
    group={PAD_GROUP}
    onTouchEnd={undefined}
    style={[useStyles().key, style]}
  />
);
