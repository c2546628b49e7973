const { expo } = require('../app.json');

module.exports = { expo };
