import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { project as openXcodeProject } from 'xcode';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const SERVER_URL = 'https://menkou.example.org';
const ANDROID_SOURCES = 'android/app/src/main';
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const FORBIDDEN_SOURCES =
  /^(dev|test|bench|web|server|src\/infrastructure\/browser|node_modules\/(react-native-web|react-dom))\//;

type PlatformName = (typeof PLATFORMS)[number];

const readText = (file: string) => readFileSync(file, 'utf8');

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

/** Returns each match's capture groups, joined with `/`. */
function findMatches(files: string[], pattern: RegExp): string[] {
  return files.flatMap(file =>
    [...readText(file).matchAll(pattern)].map(match => match.slice(1).join('/')),
  );
}

function checkXmlFiles(): void {
  const files = [ANDROID_SOURCES, 'ios/Menkou', 'ios/Menkou.xcodeproj'].flatMap(directory =>
    listFiles(directory, /\.(xml|plist|storyboard|xcprivacy|xcscheme)$/),
  );
  for (const file of files) {
    const result = XMLValidator.validate(readText(file));
    assert(result === true, `${file} is malformed: ${JSON.stringify(result)}`);
  }
  console.log(`${files.length} XML files are well formed`);
}

function checkAndroidReferences(): void {
  const sources = listFiles(ANDROID_SOURCES, /\.(xml|kt)$/);
  const definitions = [
    ...listFiles(`${ANDROID_SOURCES}/res`, /\.\w+$/).map(
      file => `${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`,
    ),
    ...findMatches(sources, /<(color|string|style) name="(\w+)"/g),
    ...findMatches(sources, /^class (\w+)/gm),
  ];
  const references = [
    ...findMatches(sources, /(?:@|\bR\.)(color|drawable|mipmap|string|style|xml)[/.](\w+)/g),
    ...findMatches(sources, /android:name="\.(\w+)"/g),
  ];
  // AppCompat defines the resources prefixed with abc_.
  const missing = references.filter(name => !definitions.includes(name) && !name.includes('/abc_'));
  assert(missing.length === 0, `Undefined Android resources or classes: ${missing.join(', ')}`);
  console.log(`android: ${references.length} references to resources and classes resolve`);
}

function checkIosReferences(): void {
  const projectFile = 'ios/Menkou.xcodeproj/project.pbxproj';
  const sections = openXcodeProject(projectFile).parseSync().hash.project.objects;
  const objects = Object.fromEntries(
    Object.values(sections).flatMap(section => Object.entries(section)),
  );
  const sources = Object.values(objects)
    .map(object => `ios/${object.path?.replaceAll('"', '')}`)
    .filter(file => file.startsWith('ios/Menkou/'));
  const images = listFiles('ios/Menkou', /Contents\.json$/).flatMap(file =>
    findMatches([file], /"filename" ?: "(.+)"/g).map(name => path.join(file, '..', name)),
  );
  const missing = [
    ...findMatches([projectFile], /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
    ...[...sources, ...images].filter(file => !existsSync(file)),
  ];
  assert(missing.length === 0, `Undefined Xcode objects or files: ${missing.join(', ')}`);
  console.log(`ios: the project parses, and its ${sources.length + images.length} files exist`);
}

function runReactNativeCli(args: string[], serverUrl = SERVER_URL): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    maxBuffer: 50_000_000,
    stdio: 'pipe',
    env: { ...process.env, SERVER_URL: serverUrl },
  });
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const relativePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  const forbidden = relativePaths.filter(source => FORBIDDEN_SOURCES.test(source));
  if (!relativePaths.includes('index.js') || forbidden.length > 0) {
    throw new Error(
      `Unexpected sources in ${sourceMapPath}: ${forbidden.join(', ') || 'index.js is missing'}`,
    );
  }
}

function buildReleaseBundle(platform: PlatformName, bundlePath: string, serverUrl?: string): void {
  const options = [
    '--platform',
    platform,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
  ];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  runReactNativeCli(['bundle', ...options, ...outputs], serverUrl);
}

function checkServerUrlIsRequired(outputDirectory: string): void {
  // A space, because an empty variable would fall back to the developer's .env.
  const buildBundle = () =>
    buildReleaseBundle('ios', path.join(outputDirectory, 'refused.js'), ' ');
  assert.throws(buildBundle, /SERVER_URL must be/);
  console.log('A release bundle without SERVER_URL fails');
}

function checkReleaseBundle(platform: PlatformName, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  buildReleaseBundle(platform, bundlePath);
  assert(readText(bundlePath).includes(SERVER_URL), `SERVER_URL is not inlined in ${bundlePath}`);
  checkBundleSources(`${bundlePath}.map`);
  const hermesCompiler = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_DIRECTORIES[process.platform] ?? 'linux64-bin',
    'hermesc',
  );
  execFileSync(hermesCompiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: release bundle has only shipped code; Hermes bytecode is ${megabytes} MB`,
  );
}

function checkAutolinking(platform: PlatformName): void {
  const linked: Record<string, { platforms: Record<string, unknown> }> = JSON.parse(
    runReactNativeCli(['config']),
  ).dependencies;
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && readdirSync(`node_modules/${name}`).includes('android'),
  );
  const unlinked = nativePackages.filter(name => !linked[name]?.platforms[platform]);
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked for ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} native packages are autolinked`);
}

function checkCodegen(platform: PlatformName, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runReactNativeCli(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);
  console.log(
    `${platform}: codegen wrote ${readdirSync(codegenDirectory, { recursive: true }).length} entries`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'menkou-native-'));
try {
  checkXmlFiles();
  checkAndroidReferences();
  checkIosReferences();
  checkServerUrlIsRequired(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, temporaryDirectory);
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
