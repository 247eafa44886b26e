const { expo } = require('../app.json');

module.exports = {
  ...expo,
  name: 'Retie (dev)',
  platforms: [...expo.platforms, 'web'],
  icon: `../${expo.icon}`,
  android: { package: expo.android.package },
  plugins: [],
};
