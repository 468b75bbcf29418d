export const renderingStyles = {
  // Unlike display: none, this keeps the browser's layout of what is inside for when it returns.
  putAway: { contentVisibility: 'hidden', height: 0 },
  // A change inside then lays out the page alone, and not the navigator's boxes around it.
  page: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', contain: 'strict' },
};
