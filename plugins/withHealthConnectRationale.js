/**
 * @file Opens `url` when the wearer taps the privacy policy link in Health Connect.
 * Health Connect starts MainActivity with an intent that has no URL, which React Native's Linking
 * ignores. The added Kotlin code turns that intent into a deep link.
 */

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function createMethods(url) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthConnectRationale(intent)
    super.onNewIntent(intent)
  }

  // Android 13 and earlier send the first action; later versions send the second.
  private fun redirectHealthConnectRationale(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }`;
}

/** Replaces the block of an earlier run, and throws if no line matches `anchor`. */
function insertBlock(source, { tag, code, anchor, offset }) {
  const options = { src: source, newSrc: code, tag, anchor, offset, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

module.exports = function withHealthConnectRationale(config, { url }) {
  return withMainActivity(config, (activityConfig) => {
    const { language, contents } = activityConfig.modResults;
    if (language !== 'kt')
      throw new Error(`MainActivity language must be kt, received ${language}`);

    const blocks = [
      {
        tag: 'health-connect-rationale-methods',
        code: createMethods(url),
        anchor: /class MainActivity\b/,
        offset: 1,
      },
      {
        tag: 'health-connect-rationale-launch',
        code: '    redirectHealthConnectRationale(intent)',
        anchor: /super\.onCreate\(/,
        offset: 0,
      },
    ];
    activityConfig.modResults.contents = blocks.reduce(insertBlock, contents);
    return activityConfig;
  });
};
