import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath = process.env.CHROMIUM_PATH
    || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install one or set CHROMIUM_PATH.`);
  }
  return executablePath;
};

/** Returns Playwright launch options for the installed Chromium, restricted to loopback. */
export default function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}
