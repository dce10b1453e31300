const transformDefine = require('babel-plugin-transform-define');

function parseApiUrl(value) {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:') {
    throw new Error(
      'Set ROTORVIA_API_URL to the HTTPS address of the server, such as ' +
        `https://api.example.com, to bundle index.js. Its value is ${JSON.stringify(value)}.`,
    );
  }
  return (url.origin + url.pathname).replace(/\/+$/, '');
}

/** Babel preset for index.js. It inlines ROTORVIA_API_URL, and fails the build unless that is HTTPS. */
module.exports = function inlineApiUrl() {
  const apiUrl = parseApiUrl(process.env.ROTORVIA_API_URL);
  return { plugins: [[transformDefine, { 'process.env.ROTORVIA_API_URL': apiUrl }]] };
};
