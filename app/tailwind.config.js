const defaults = require('tailwindcss/defaultTheme');
const colors = require('./app/colors.json');

// In pixels, so that a browser's text size enlarges text alone, as a phone's does.
const spacing = Object.fromEntries(
  Object.entries(defaults.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

module.exports = {
  content: ['./app/**/*.{js,jsx}', '!./app/{data,devices,locales}/**'],
  presets: [require('nativewind/preset')],
  // The app is light only. With "media", NativeWind's web runtime throws when it sets the scheme.
  darkMode: 'class',
  // global.css has its own tabular-nums.
  corePlugins: { fontVariantNumeric: false },
  theme: {
    spacing,
    extend: {
      // Tailwind's reset paints placeholders in gray.400, whose own shade is too faint to read.
      colors: { ...colors, gray: { 400: colors.muted } },
      // Readable from its first frame, since a queue is waiting.
      keyframes: { 'fade-in': { from: { opacity: '0.7' } } },
      animation: { 'fade-in': 'fade-in 120ms' },
      borderRadius: { DEFAULT: '6px', dialog: '10px' },
      fontSize: {
        row: ['1.0625rem', '1.5rem'],
        total: ['2rem', '2.5rem'],
        hero: ['2.75rem', '3.25rem'],
      },
      // NativeWind asks Android for "mono", a family that it doesn't have.
      fontFamily: { mono: process.env.NATIVEWIND_OS === 'ios' ? 'Menlo' : 'monospace' },
      maxWidth: { column: '720px' },
    },
  },
};
