const createExpoConfig = require('freistunde-mobile/create-expo-config');

module.exports = createExpoConfig('../mobile/assets');
