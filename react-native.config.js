const { existsSync } = require('node:fs');
const path = require('node:path');

// Crashlytics's iOS build phase requires the Firebase file, so a platform without one links no Firebase.
function linkIfPresent(fileName) {
  return existsSync(path.join(__dirname, fileName)) ? {} : null;
}

const firebase = {
  platforms: {
    android: linkIfPresent('google-services.json'),
    ios: linkIfPresent('GoogleService-Info.plist'),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
