export const DRAWING_LABEL_SIZE = 11.5;

/** SVG attributes for each part of a cross-section, on screen and in reports. */
export const drawingPaint = (theme) => ({
  body: { fill: theme.earth },
  pool: { fill: theme.pool },
  tailwater: { fill: theme.tailwater },
  water: { fill: theme.water },
  drowned: { fill: theme.pool },
  wall: { fill: 'none', stroke: theme.ink, strokeWidth: 2, strokeLinejoin: 'round', strokeLinecap: 'round' },
  channel: { fill: 'none', stroke: theme.ink, strokeWidth: 1 },
  guide: { fill: 'none', stroke: theme.outline, strokeWidth: 0.6, strokeDasharray: '3 3' },
  dimension: { fill: 'none', stroke: theme.ink, strokeWidth: 1 },
});
