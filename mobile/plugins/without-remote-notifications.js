const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds: the app only notifies locally.
 * Mods run in reverse order, so this plugin must be listed before that one.
 */
module.exports = function withoutRemoteNotifications(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
