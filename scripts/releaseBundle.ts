import {execFile} from 'node:child_process';
import {mkdir, readdir, readFile, rm, stat} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {promisify} from 'node:util';

export type PhonePlatform = 'android' | 'ios';

export interface BundleSize {
  bytecodeBytes: number;
  assetBytes: number;
}

const SERVER_LIBRARIES = [
  'firebase-admin',
  'firebase-functions',
  'libphonenumber-js',
  'nodemailer',
  'sharp',
  'zod',
];
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'functions',
  'scripts',
  ...SERVER_LIBRARIES.map(name => `node_modules/${name}`),
];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runFile = promisify(execFile);

/** `modulePaths` are relative to the repository root. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      modulePath.replaceAll('\\', '/').startsWith(`${directory}/`),
    ),
  );
}

async function assertOnlyAppModules(sourceMapPath: string): Promise<void> {
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {sources: string[]};
  const modulePaths = sources.map(source => relative('.', source));
  // Guards the check itself against a change in how Metro writes these paths.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The sources of ${sourceMapPath} do not include index.js.`);
  }
  const forbiddenModules = findForbiddenModules(modulePaths);
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The release bundle contains dev or server modules:\n${forbiddenModules.join('\n')}`,
    );
  }
}

async function sumFileBytes(directory: string): Promise<number> {
  const paths = await readdir(directory, {recursive: true});
  const entries = await Promise.all(paths.map(path => stat(join(directory, path))));
  return entries.filter(entry => entry.isFile()).reduce((sum, file) => sum + file.size, 0);
}

/** Bundles index.js into build/bundles/<platform>, checks its modules and compiles it. */
export async function buildReleaseBundle(platform: PhonePlatform): Promise<BundleSize> {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  const assetDirectory = `${outputDirectory}/assets`;
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(assetDirectory, {recursive: true});
  await runFile(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${assetDirectory}`,
  ]);
  await assertOnlyAppModules(`${bundlePath}.map`);
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  await runFile(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return {
    bytecodeBytes: (await stat(bytecodePath)).size,
    assetBytes: await sumFileBytes(assetDirectory),
  };
}
