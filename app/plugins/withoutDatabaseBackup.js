const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_FOLDER = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(notBackedUp)`;

/**
 * Keeps expo-sqlite's folder out of iOS backups. A restored copy would be a second till with the same device id,
 * receipt numbers and seals, and would keep customers' emails past their erasure.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      tag: 'without-database-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
