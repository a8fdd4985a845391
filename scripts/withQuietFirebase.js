// An Expo config plugin: Android contacts Firebase only once the user turns notifications on.
const fs = require("node:fs");
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const OFF = ["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"];
const PUSH_KEYS = "./google-services.json";

module.exports = (config) => {
  if (fs.existsSync(PUSH_KEYS)) config.android.googleServicesFile = PUSH_KEYS;
  return withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(manifest.modResults);
    for (const name of OFF) addMetaDataItemToMainApplication(application, name, "false");
    return manifest;
  });
};
