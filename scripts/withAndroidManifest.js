// An Expo config plugin for what app.json cannot say of Android.
const fs = require("node:fs");
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
/** So that Firebase is contacted only once the user turns notifications on. */
const OFF = ["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"];
const PUSH_KEYS = "./google-services.json";

module.exports = (config) => {
  if (fs.existsSync(PUSH_KEYS)) config.android.googleServicesFile = PUSH_KEYS;
  return withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(manifest.modResults);
    for (const name of OFF) addMetaDataItemToMainApplication(application, name, "false");
    // A server on a classroom's network may have no certificate. Sign-in asks before using one.
    application.$["android:usesCleartextTraffic"] = "true";
    return manifest;
  });
};
