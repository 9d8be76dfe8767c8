const { withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default of 6 MB is too little for several hundred projects with speech clips. */
const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/**
 * From API 30, MediaStore adds a file without this permission. expo-media-library would still
 * request it up to API 32, where it also grants read access to every photo.
 */
const WRITE_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '29',
  'tools:replace': 'android:maxSdkVersion',
};

/** three.js needs WebGL 2, which expo-gl implements on OpenGL ES 3.0. */
const GL_FEATURE = { 'android:glEsVersion': '0x00030000', 'android:required': 'true' };

/** Returns `elements` with one element that has `attributes`, replacing any with the same `key`. */
function setElement(elements = [], key, attributes) {
  return [...elements.filter(({ $ }) => $[key] !== attributes[key]), { $: attributes }];
}

function withManifestLimits(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = setElement(
      manifest['uses-permission'],
      'android:name',
      WRITE_PERMISSION,
    );
    manifest['uses-feature'] = setElement(
      manifest['uses-feature'],
      'android:glEsVersion',
      GL_FEATURE,
    );
    // The app is in English only. A right-to-left system language would swap `left` and `right`,
    // which moves a photo away from the outlines drawn over it.
    Object.assign(manifest.application[0].$, {
      'android:supportsRtl': 'false',
      'tools:replace': 'android:supportsRtl',
    });
    return manifestConfig;
  });
}

function withDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(({ key }) => key !== DATABASE_SIZE.key);
    gradleConfig.modResults = [...otherItems, DATABASE_SIZE];
    return gradleConfig;
  });
}

module.exports = (config) => withDatabaseSize(withManifestLimits(config));
