module.exports = require('@tornleaf/mobile/babel.config')
