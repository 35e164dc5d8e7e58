const createExpoConfig = require('./create-expo-config');

module.exports = createExpoConfig('./assets');
