const VARIABLE_NAME = 'TEEWARD_API_URL';

// The development API on the host computer, as each platform's simulator addresses it.
const SIMULATOR_URLS = { ios: 'http://localhost:3000', android: 'http://10.0.2.2:3000' };

function readApiUrl({ isRelease, platform }) {
  const value = process.env[VARIABLE_NAME]?.trim() ?? '';
  if (!value && !isRelease) return SIMULATOR_URLS[platform];

  const url = URL.parse(value);
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  // socket.io-client would interpret a path as a namespace.
  if (!protocols.includes(url?.protocol) || url.href !== `${url.origin}/`) {
    const expected = isRelease ? 'HTTPS' : 'HTTP or HTTPS';
    throw new Error(`${VARIABLE_NAME} must be an ${expected} origin with no path, such as https://api.example.com. Received "${value}".`);
  }
  return url.origin;
}

/** A Babel plugin that inlines `process.env.TEEWARD_API_URL`. An invalid value fails the build. */
module.exports = (babel) => {
  const build = {
    isRelease: !babel.env(['development', 'test']),
    platform: babel.caller((caller) => caller?.platform),
  };

  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern(`process.env.${VARIABLE_NAME}`)) {
          path.replaceWith(babel.types.valueToNode(readApiUrl(build)));
        }
      },
    },
  };
};
