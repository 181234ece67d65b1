const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The flag is set on Documents as well as on the photo directory, which covers Documents/Inbox.
const EXCLUSION_SOURCE = `
    if let documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      let photosUrl = documentsUrl.appendingPathComponent("photos", isDirectory: true)
      try? FileManager.default.createDirectory(at: photosUrl, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      for var url in [documentsUrl, photosUrl] {
        try? url.setResourceValues(resourceValues)
      }
    }
`;

/** Keeps photos out of iCloud backups, for which Expo has no API. AsyncStorage excludes itself. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    // mergeContents throws when the anchor is absent, so a changed template fails the prebuild.
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'tastecat-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
