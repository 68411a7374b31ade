module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself, but Jest needs it compiled to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
