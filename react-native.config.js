// Crashlytics adds an Xcode build phase that uploads symbols. It fails the build without the Google services file.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
