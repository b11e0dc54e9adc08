module.exports = require('@tidelock/app/babel.config');
