/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'TallydropWatch',
  displayName: 'Tallydrop',
  bundleIdentifier: '.watchkitapp',
  // watchOS 9 pairs with iOS 16, the phone app's minimum.
  deploymentTarget: '9.0',
  icon: '../../src/assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
