import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Introspection skips the plugins that write files, so these tests prebuild a copy of the project.
const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/locales/native'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dawnring-prebuild-'));

const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readOutput = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

beforeAll(() => {
  for (const inputPath of INPUT_PATHS)
    cpSync(inputPath, resolvePath(inputPath), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  '* extends androidx.room.RoomDatabase',
  'org.greenrobot.eventbus.android.AndroidComponentsImpl',
])('keeps the default constructor of class %s in a minified build', (classPattern) => {
  expect(readOutput('android/app/proguard-rules.pro')).toContain(
    `-keep class ${classPattern} { <init>(); }`,
  );
});

it.each(['notification_icon', 'location_foreground_service_icon'])(
  'creates the status bar icon %s',
  (iconName) => {
    const iconPath = `android/app/src/main/res/drawable-xxxhdpi/${iconName}.png`;

    expect(existsSync(resolvePath(iconPath))).toBe(true);
  },
);

it("adds the Maven repository that holds Notifee's core library", () => {
  const [, repositories] = /extraMavenRepos=(.*)/.exec(readOutput('android/gradle.properties'));
  const [{ url }] = JSON.parse(repositories);

  expect(existsSync(resolvePath(`android/app/${url}/app/notifee/core`))).toBe(true);
});

it('declares the uploaded data in the iOS privacy manifest', () => {
  const manifest = readOutput('ios/Dawnring/PrivacyInfo.xcprivacy');

  expect(manifest.match(/(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g)).toEqual([
    'EmailAddress',
    'UserID',
    'Health',
    'Fitness',
    'PreciseLocation',
    'OtherUserContent',
    'OtherDataTypes',
  ]);
});
