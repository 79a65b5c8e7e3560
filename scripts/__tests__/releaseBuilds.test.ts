import {readFileSync} from 'node:fs';
import {version} from '../../app.json';
import {findForbiddenModules} from '../releaseBundle';

it.each([
  'dev/seed/testLogins.ts',
  'dev\\ports.ts',
  'functions/src/core/schemas.ts',
  'node_modules/zod/index.js',
])('forbids %s in a release bundle', modulePath => {
  expect(findForbiddenModules(['index.js', modulePath])).toEqual([modulePath]);
});

it('allows a library directory that has a forbidden name', () => {
  expect(findForbiddenModules(['node_modules/firebase/functions/dist/index.js'])).toEqual([]);
});

it('gives the iOS project the version of app.json', () => {
  const project = readFileSync('ios/Oyenko.xcodeproj/project.pbxproj', 'utf8');
  const versions = [...project.matchAll(/MARKETING_VERSION = (.+);/g)].map(match => match[1]);
  expect(versions).toEqual([version, version]);
});
