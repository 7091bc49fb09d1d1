// Metro compiles global.css through NativeWind. Tests that need styles register them themselves.
module.exports = { process: () => ({ code: '' }) };
