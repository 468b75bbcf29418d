// The table and its library are no part of the first load.
export const shareSaved = async (...request) => (await import('./savedTable')).shareSaved(...request);
