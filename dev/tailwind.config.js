module.exports = require('@tidelock/app/tailwind.config');
