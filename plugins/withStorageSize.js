const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android caps AsyncStorage at 6 MB, which a long spell with no signal could fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    gradle.modResults = [...others, { type: "property", key: KEY, value: String(megabytes) }];
    return gradle;
  });
