const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

// "data" is DATA_DIRECTORY_NAME in src/services/native/dataDirectory.ts.
const EXCLUSION_SOURCE = `    do {
      var dataDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("data", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Backup exclusion failed: error=%@", error.localizedDescription)
    }

`;

/** Excludes the data directory from iCloud backup at each launch, before any JavaScript runs. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (contents.includes(EXCLUSION_SOURCE)) return modConfig;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error(`didFinishLaunchingWithOptions not found: path=${path}`);
    }
    modConfig.modResults.contents = contents.replace(
      LAUNCH_METHOD_PATTERN,
      `$&${EXCLUSION_SOURCE}`,
    );
    return modConfig;
  });
};
