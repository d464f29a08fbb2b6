const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) intent.setData(null)`;

/** Android redelivers the launch intent to a recreated activity, which would import its file again. */
module.exports = function withSingleUseFileIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'single-use-file-intent',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '//',
    }).contents;
    return activityConfig;
  });
};
