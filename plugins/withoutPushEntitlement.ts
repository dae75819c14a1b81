import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds; local notifications do not need it.
 * Mods run in reverse order of registration, so this plugin must be listed before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
