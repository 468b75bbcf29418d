/** The phones take no links. */
export const linking = undefined;
