/** Makes a Metro `config` compile imported SVG files to components. */
exports.addSvgTransformer = config => {
  const {resolver, transformer} = config;
  transformer.babelTransformerPath =
    require.resolve('react-native-svg-transformer/expo');
  resolver.assetExts = resolver.assetExts.filter(
    extension => extension !== 'svg',
  );
  resolver.sourceExts.push('svg');
  return config;
};
