// Sizes that screens share, in points.

export const GUTTER = 15;
export const TARGET = 44;
export const WIDE_FROM = 820;

export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };
export const WIDE_COLUMN = { ...COLUMN, maxWidth: 1120 };

export const SOFT_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' };

// For a card or banner inside something that has padding of its own.
export const FLUSH = { marginHorizontal: 0, marginVertical: 0 };
