import { size } from './tokens';

export const touchStyles = {
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
};
