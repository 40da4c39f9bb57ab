import withHealthConnectRationale from '../../plugins/withHealthConnectRationale';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const config = withHealthConnectRationale({}, { url: 'dawnring://privacy-policy' });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { language: 'kt', contents },
  });
  return modResults.contents;
}

it.each(['onCreate', 'onNewIntent'])('redirects the intent before super.%s', async (methodName) => {
  const lines = (await applyPlugin(MAIN_ACTIVITY))
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !line.startsWith('//'));

  const superCallIndex = lines.findIndex((line) => line.startsWith(`super.${methodName}(`));
  expect(lines[superCallIndex - 1]).toBe('redirectHealthConnectRationale(intent)');
});

it('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('rejects an activity that does not call super.onCreate', async () => {
  await expect(applyPlugin('class MainActivity {\n}')).rejects.toThrow('Failed to match');
});
