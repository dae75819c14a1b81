import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// Each domain is traversed separately, so excluding `root` does not exclude the others.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, 'data_extraction_rules.xml'), RULES);
      return modConfig;
    },
  ]);

/** Excludes all app data from device transfer, which ignores `allowBackup` on Android 12 and later. */
const withoutDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withoutDataExtraction;
