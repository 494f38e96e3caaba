const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME = 'com.google.android.datatransport.runtime';
const UPLOADERS = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** Android's barcode reader is ML Kit, which uploads usage metrics through these components. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [kind, names] of Object.entries(UPLOADERS)) {
      const others = application[kind]?.filter(({ $ }) => !$['android:name'].startsWith(RUNTIME));
      const removals = names.map((name) => ({
        $: { 'android:name': `${RUNTIME}.${name}`, 'tools:node': 'remove' },
      }));
      application[kind] = [...(others ?? []), ...removals];
    }
    return mod;
  });
