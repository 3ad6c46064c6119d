// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findDevelopmentSources } from './findDevelopmentSources';

type Platform = 'ios' | 'android';

const PLATFORMS: Platform[] = ['ios', 'android'];
const PROJECT_ROOT = path.resolve(__dirname, '..');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const AUTOLINKING_CLI = 'node_modules/expo/bin/autolinking';
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const LOCAL_MODULES: Record<Platform, string[]> = {
  ios: ['store-billing'],
  android: ['store-billing', 'app-switcher'],
};

async function runCommand(
  command: string,
  commandArguments: string[],
  variables: NodeJS.ProcessEnv = {},
): Promise<string> {
  const options = {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...variables },
    maxBuffer: 64 * 1024 * 1024,
  };
  const { stdout } = await promisify(execFile)(command, commandArguments, options);
  return stdout;
}

function runNode(...commandArguments: string[]): Promise<string> {
  return runCommand(process.execPath, commandArguments);
}

async function checkBundle(platform: Platform, outputDirectory: string): Promise<string> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  await runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minification to hermesc too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  );
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }
  const bytecodeMegabytes = (await compileBytecode(bundlePath)) / 1_000_000;
  return `${sources.length} modules, ${bytecodeMegabytes.toFixed(2)} MB of Hermes bytecode`;
}

/** Returns the size in bytes. The flags are those of a release build. */
async function compileBytecode(bundlePath: string): Promise<number> {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await runCommand(path.join(PROJECT_ROOT, hermesc), [...flags, '-out', bytecodePath, bundlePath]);
  return (await stat(bytecodePath)).size;
}

/** Runs the commands that the Podfile and settings.gradle run. */
async function checkAutolinking(platform: Platform): Promise<string> {
  const reactNativeConfig: { dependencies: Record<string, unknown> } = JSON.parse(
    await runNode(AUTOLINKING_CLI, 'react-native-config', '--json', `--platform=${platform}`),
  );
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    await runNode(AUTOLINKING_CLI, 'resolve', '--json', `--platform=${expoPlatform}`),
  );
  const libraryNames = Object.keys(reactNativeConfig.dependencies);
  const moduleNames = expoConfig.modules.map(({ packageName }) => packageName);
  const missingNames = [
    ...(libraryNames.includes('expo') ? [] : ['expo']),
    ...LOCAL_MODULES[platform].filter(name => !moduleNames.includes(name)),
  ];
  if (missingNames.length > 0) {
    throw new Error(`Autolinking for ${platform} did not find ${missingNames.join(', ')}`);
  }
  return `${libraryNames.length} React Native libraries, ${moduleNames.length} Expo modules`;
}

async function checkDuplicateModules(): Promise<string> {
  const { duplicates }: { duplicates: { name: string }[] } = JSON.parse(
    await runNode(AUTOLINKING_CLI, 'verify', '--json'),
  );
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`More than one version is installed of ${names}`);
  }
  return 'one version of each';
}

async function checkCodegen(outputDirectory: string): Promise<string> {
  const codegenArguments = [
    CODEGEN_CLI,
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
    // Without it, React Native's own artifacts go into node_modules.
    '--forceOutputPath',
  ];
  // Codegen does not delete its own temporary directories.
  await runCommand(process.execPath, codegenArguments, { TMPDIR: outputDirectory });
  return 'generated for both platforms';
}

async function runChecks(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-native-'));
  try {
    console.log(`Native modules: ${await checkDuplicateModules()}`);
    console.log(`Codegen: ${await checkCodegen(outputDirectory)}`);
    for (const platform of PLATFORMS) {
      console.log(`Autolinking (${platform}): ${await checkAutolinking(platform)}`);
      console.log(`Release bundle (${platform}): ${await checkBundle(platform, outputDirectory)}`);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

runChecks().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
