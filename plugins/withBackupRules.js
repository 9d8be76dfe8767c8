const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

/**
 * AsyncStorage's database and `PROJECTS_DIRECTORY`. An `include` rule excludes every other file,
 * the WebView's too. Android drops the cloud backup of an app with more than 25 MB.
 */
const BACKUP_RULES = `<include domain="database" path="." />
<include domain="file" path="projects" />`;

/** Up to Android 11, and from Android 12, whose transfer to a new phone has no quota. */
const ANDROID_RESOURCES = {
  backup_rules: `<full-backup-content>
${BACKUP_RULES}
</full-backup-content>
`,
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>
${BACKUP_RULES}
</cloud-backup>
<device-transfer>
${BACKUP_RULES}
<include domain="file" path="local" />
</device-transfer>
</data-extraction-rules>
`,
};

/** Flags `LOCAL_DIRECTORY`, and with it all its files. expo-file-system cannot set this flag. */
const IOS_EXCLUSION = `do {
      var localDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("local", isDirectory: true)
      try FileManager.default.createDirectory(at: localDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try localDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }

    `;
const IOS_ANCHOR = 'return super.application(application, didFinishLaunchingWithOptions:';

function withAndroidRules(config) {
  const manifestConfig = withAndroidManifest(config, (modConfig) => {
    Object.assign(modConfig.modResults.manifest.application[0].$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, contents] of Object.entries(ANDROID_RESOURCES)) {
        await writeFile(path.join(directory, `${name}.xml`), contents);
      }
      return modConfig;
    },
  ]);
}

function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(IOS_ANCHOR)) throw new Error(`AppDelegate lacks anchor=${IOS_ANCHOR}`);
    if (!contents.includes(IOS_EXCLUSION)) {
      modConfig.modResults.contents = contents.replace(IOS_ANCHOR, IOS_EXCLUSION + IOS_ANCHOR);
    }
    return modConfig;
  });
}

/** Keeps source pictures and regenerable files out of the device backup. */
module.exports = (config) => withIosExclusion(withAndroidRules(config));
