export const renderingStyles = { putAway: { display: 'none' }, page: { flex: 1 } };
