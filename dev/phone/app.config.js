const production = require('@urjapath/mobile/app.config');

// The production app's permissions, plugins and artwork, under an id that installs beside it.
const expo = JSON.parse(
  JSON.stringify(production).replaceAll('"./assets/', '"../../apps/mobile/assets/'),
);

module.exports = {
  ...expo,
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
