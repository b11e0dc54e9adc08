module.exports = require('@tidelock/app/metro.base')(__dirname);
