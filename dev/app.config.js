const app = require("../app.config");

module.exports = {
  ...app,
  platforms: [...app.platforms, "web"],
  web: { output: "single" },
  // The routes belong to the root project. Here Expo would find none, and rewrite tsconfig.json.
  experiments: { ...app.experiments, typedRoutes: false },
};
