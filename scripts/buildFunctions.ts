import {buildFunctionsPackage} from './functionsPackage';

const OUTPUT_DIRECTORY = 'build/functions';

buildFunctionsPackage(OUTPUT_DIRECTORY).then(
  () => console.log(`Wrote ${OUTPUT_DIRECTORY}.`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
