const { withGradleProperties } = require("expo/config-plugins");

const BRAND_COLOR = "#7C3AED";
const APPLICATION_ID = "app.homestamp";

/** Android's default of 6 MB is too small for a record of 10,000 entries. */
function withLargeAsyncStorage(config) {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: "property", key, value: "256" }];
    return gradleConfig;
  });
}

module.exports = {
  name: "Homestamp",
  slug: "homestamp",
  version: require("./package.json").version,
  scheme: "homestamp",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Local networking lets a debug build reach the bundler.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    withLargeAsyncStorage,
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Homestamp uses the camera to photograph receipts, repairs and problems.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Homestamp adds the photos you choose to your home's record.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Homestamp uses your location to find pros near your home.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
};
