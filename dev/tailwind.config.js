module.exports = require('@tornleaf/mobile/tailwind.config')
