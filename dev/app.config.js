const { name, slug, scheme, version, userInterfaceStyle, ios } = require('../app.json').expo;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  ios,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};
