// The trend chart's measures, in points.

export const PLOT_HEIGHT = 230;

// Room above the top rule for its labels, and for a dot at 100%.
export const PLOT_TOP = 10;

export const LABELS_HEIGHT = 42;

// Twelve labels must fit a phone, so they grow only a little with the system's text size.
export const LABEL = { size: 11, maxFontSizeMultiplier: 1.2 };

export const heightOf = (share) => PLOT_TOP + PLOT_HEIGHT * (1 - share);
