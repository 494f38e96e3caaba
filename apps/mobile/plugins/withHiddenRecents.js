const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const HIDE_RECENTS = `
    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/**
 * Android pictures an app for its switcher before JavaScript can cover it. Before Android 13 the
 * only way to stop that also blocks screenshots.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity no longer has "${ANCHOR}".`);
    if (!contents.includes(HIDE_RECENTS)) {
      mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + HIDE_RECENTS);
    }
    return mod;
  });
