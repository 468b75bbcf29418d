/** "6 Jan 2027", which reads the same way in every country. */
export const formatDate = (time) =>
  new Date(time).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
