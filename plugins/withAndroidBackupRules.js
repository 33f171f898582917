/**
 * Keeps projects in Android backups and device transfers, and the Drive tokens out of them.
 * The rules that expo-secure-store installs would back up shared preferences only.
 */
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const EXCLUSIONS = ["SecureStore", "SecureStore.xml"]
  .map((fileName) => `<exclude domain="sharedpref" path="${fileName}" />`)
  .join("");

/** Android 11 and older read the first file, later versions the second. */
const RULE_FILES = {
  backup_rules: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup><device-transfer>${EXCLUSIONS}</device-transfer></data-extraction-rules>`,
};

function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, rules] of Object.entries(RULE_FILES)) {
    const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    writeFileSync(path.join(outputDirectory, `${name}.xml`), xml);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ["android", writeRuleFiles]),
    referenceRuleFiles,
  );
};
