const {
  SURFACE_COLOR_NAMES,
  FONT_FAMILIES,
} = require('./src/shared/ui/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  darkMode: 'class',
  // Each weight is a font family of its own, so font-bold selects Inter-Bold.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        SURFACE_COLOR_NAMES.map(name => [name, `var(--color-${name})`]),
      ),
    },
    extend: { fontFamily: FONT_FAMILIES },
  },
};
