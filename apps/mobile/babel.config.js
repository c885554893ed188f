module.exports = {
  presets: ['babel-preset-expo'],
  // Metro resolves `import()`; jest needs it to be a `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
