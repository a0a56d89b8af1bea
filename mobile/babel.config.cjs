module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements import(), which Jest does not in a CommonJS module.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
