// Compiles imported SVG files to components for Jest, as metro.svg.js does for Metro.
const {transformSync} = require('@babel/core');
const {transform} = require('@svgr/core');

exports.process = (source, filename) =>
  transformSync(
    transform.sync(source, {native: true, plugins: ['@svgr/plugin-jsx']}),
    {filename: `${filename}.jsx`},
  );
