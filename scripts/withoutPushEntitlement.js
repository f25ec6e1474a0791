const { withEntitlementsPlist } = require('expo/config-plugins');

/** Config plugin for a free Apple account, which cannot sign an app that has the push entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
