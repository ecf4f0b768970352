import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

import { replaceOnce } from './replaceOnce';

const RELEASE_KEY = `
        if (project.findProperty('RELEASE_STORE_FILE')) {
            release {
                storeFile file(project.findProperty('RELEASE_STORE_FILE'))
                storePassword project.findProperty('RELEASE_STORE_PASSWORD')
                keyAlias project.findProperty('RELEASE_KEY_ALIAS')
                keyPassword project.findProperty('RELEASE_KEY_PASSWORD')
            }
        }`;

const SIGN_WITH_RELEASE_KEY = `// Without a release key the build stays unsigned, and no phone installs it.
            signingConfig = signingConfigs.findByName('release')`;

/** The template signs releases with the debug key, which is public: anyone could sign an update that reads the data. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const withKey = replaceOnce(mod.modResults.contents, /signingConfigs \{/, `$&${RELEASE_KEY}`);
    mod.modResults.contents = replaceOnce(withKey, /\/\/ Caution![^}]*?signingConfigs\.debug/, SIGN_WITH_RELEASE_KEY);
    return mod;
  });

export default withReleaseSigning;
