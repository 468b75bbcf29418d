export const pageStyle = { flex: 1 };
