import {buildReleaseBundle} from './releaseBundle';

async function buildBundles(): Promise<void> {
  for (const platform of ['android', 'ios'] as const) {
    const {bytecodeBytes, assetBytes} = await buildReleaseBundle(platform);
    console.log(`${platform}: ${bytecodeBytes} bytes of bytecode, ${assetBytes} bytes of assets.`);
  }
}

buildBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
