import { opacity } from '../../styles/tokens';
import { themedStyles } from '../base/themedStyles';

export const useTouchStyles = themedStyles(({ size }) => ({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
