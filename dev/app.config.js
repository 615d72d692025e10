const app = require("../app.config");

module.exports = { ...app, platforms: [...app.platforms, "web"], web: { output: "single" } };
