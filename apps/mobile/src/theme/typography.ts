/** Sizes are in points. `maxScale` caps the system font scale; 0 means no cap. */
export const FONT_SIZES = {
  'screen-title': { size: 40, lineHeight: 50, maxScale: 1.3 },
  'detail-title': { size: 36, lineHeight: 45, maxScale: 1.4 },
  'hero-title': { size: 30, lineHeight: 38, maxScale: 1.5 },
  'card-title': { size: 26, lineHeight: 33, maxScale: 0 },
  'row-title': { size: 22, lineHeight: 28, maxScale: 0 },
  section: { size: 19, lineHeight: 26, maxScale: 0 },
  body: { size: 16, lineHeight: 24, maxScale: 0 },
  label: { size: 14, lineHeight: 20, maxScale: 0 },
  metadata: { size: 13, lineHeight: 18, maxScale: 0 },
  tag: { size: 12, lineHeight: 16, maxScale: 0 },
  // For rows of fixed columns: the tab bar, the day strip and the month grid.
  'column-label': { size: 11, lineHeight: 14, maxScale: 1.2 },
  'column-number': { size: 22, lineHeight: 28, maxScale: 1.2 },
}
