const { expo } = require('@alliance/mobile/app.json');

module.exports = { ...expo, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
