import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** Without a source map, Hermes embeds about 1 MB of debug data in the bundle. Android writes one by default. */
export const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
