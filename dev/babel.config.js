module.exports = require('freistunde-mobile/babel.config');
