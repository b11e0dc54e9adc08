const path = require('node:path');

module.exports = {
  content: [
    path.join(__dirname, 'App.tsx'),
    path.join(__dirname, '{components,navigation,screens}/**/*.tsx'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { transparent: 'transparent', ...require('./constants/colors.json') } },
};
