// A change inside then lays out the page alone, and not the navigator's boxes around it.
export const pageStyle = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  contain: 'strict',
};
