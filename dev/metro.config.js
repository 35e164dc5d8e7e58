const createMetroConfig = require('freistunde-mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
