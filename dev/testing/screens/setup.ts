import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20_000});

// Firestore listeners update components whenever the emulator answers, outside any `act` scope.
// Tests wait with `findBy…`, so React's warning about such updates carries no information here.
const printError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) {
    printError(message, ...values);
  }
};
