const {getDefaultConfig} = require('expo/metro-config');

const {addSvgTransformer} = require('./metro.svg');

module.exports = addSvgTransformer(getDefaultConfig(__dirname));
