/** A browser measures each view where it is drawn. */
export const landingPoint = ({ pageX, pageY }) => ({ x: pageX, y: pageY });
