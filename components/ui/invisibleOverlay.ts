/** Covers its parent. At a lower opacity, iOS would deliver no touches to it and screen readers would skip it. */
export const INVISIBLE_OVERLAY_STYLE = { position: "absolute", width: "100%", height: "100%", opacity: 0.011 } as const;
