const {getDefaultConfig} = require('expo/metro-config');

const {applyApiUrl} = require('./metro.apiUrl');
const {addSvgTransformer} = require('./metro.svg');

module.exports = applyApiUrl(addSvgTransformer(getDefaultConfig(__dirname)));
