/** The deep-sea gradient, from the deep to the shallow. */
export const SEA_GRADIENT = ["#06283D", "#0B6E8A"] as const;

/** The mark: three rising bubbles in a 100 × 100 box. */
export const MARK_BUBBLES = [
  { cx: 41, cy: 70, r: 21, strokeWidth: 7 },
  { cx: 68, cy: 35, r: 12, strokeWidth: 6 },
  { cx: 46, cy: 14, r: 6, strokeWidth: 5 },
];
