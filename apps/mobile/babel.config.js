module.exports = {
  presets: [
    // zustand's middleware reads import.meta, which leaves the web page blank unless it is rewritten.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
