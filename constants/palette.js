// The colours of the app and the check-in page. Orange means a new visitor and nothing else.

const always = {
  button: '#0066D6',
  onButton: '#ffffff',
  visitor: '#FF9500',
  onVisitor: '#1c1c1e',
  qrInk: '#000000',
  qrPaper: '#ffffff',
};

export const PALETTES = {
  light: {
    ...always,
    page: '#f9f9f9',
    card: '#ffffff',
    input: '#F2F2F7',
    text: '#000000',
    quiet: '#666666',
    hairline: '#e0e0e0',
    blue: '#0066D6',
    greenFill: '#34C759',
    green: '#1B7A35',
    greenWash: '#e9f8ee',
    track: '#ededf1',
    quietButton: '#eaf2fc',
    quietEdge: '#eaf2fc',
    red: '#D70015',
    tabBar: 'rgba(255, 255, 255, 0.95)',
  },
  dark: {
    ...always,
    page: '#000000',
    card: '#1c1c1e',
    input: '#2c2c2e',
    text: '#ffffff',
    quiet: '#98989d',
    hairline: '#38383a',
    blue: '#0A84FF',
    greenFill: '#30D158',
    green: '#30D158',
    greenWash: '#17301f',
    track: '#2c2c2e',
    quietButton: '#1c1c1e',
    quietEdge: '#38383a',
    red: '#FF453A',
    tabBar: 'rgba(28, 28, 30, 0.95)',
  },
};
