import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const FORBIDDEN_SOURCES =
  /^(dev|test|bench|web|server|src\/infrastructure\/browser|node_modules\/(react-native-web|react-dom))\//;

type PlatformName = (typeof PLATFORMS)[number];

function runReactNativeCli(...args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    maxBuffer: 50_000_000,
    stdio: 'pipe',
    env: { ...process.env, SERVER_URL: 'https://menkou.example.org' },
  });
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  const forbidden = relativePaths.filter(source => FORBIDDEN_SOURCES.test(source));
  if (!relativePaths.includes('index.js') || forbidden.length > 0) {
    throw new Error(
      `Unexpected sources in ${sourceMapPath}: ${forbidden.join(', ') || 'index.js is missing'}`,
    );
  }
}

function checkReleaseBundle(platform: PlatformName, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  runReactNativeCli(
    'bundle',
    ...options,
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  );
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
    runReactNativeCli('config'),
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
  runReactNativeCli('codegen', '--platform', platform, '--outputPath', codegenDirectory);
  console.log(
    `${platform}: codegen wrote ${readdirSync(codegenDirectory, { recursive: true }).length} entries`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'menkou-native-'));
try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, temporaryDirectory);
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
