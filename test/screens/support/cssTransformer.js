// Metro compiles global.css through NativeWind; under Jest, class names stay unresolved.
module.exports = { process: () => ({ code: '' }) };
