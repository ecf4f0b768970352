import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, XML } from 'expo/config-plugins';

const RESOURCE = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. Only these rules do. */
const withoutDataTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    await XML.writeXMLAsync({
      path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE}.xml`),
      xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
    return mod;
  });

export default withoutDataTransfer;
