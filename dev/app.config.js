const { expo } = require("../app.json");

// The same app, one folder down: every relative path of the root's config starts one level up.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
