import {readFile} from 'node:fs/promises';
import {format, parse} from 'node:path';
import {validateCampusDetails, validateTariff} from '../domain/campusRules';
import {COUNTRY_SETTINGS} from '../domain/documents/campus';
import {campusSettingsSchema, type CampusSettings} from '../functions/src/campuses/campusSchemas';
import type {CampusImport} from '../functions/src/campuses/saveImportedCampus';
import {describeIssue, InvalidFileError, type FileProblem} from './fileProblems';
import {parseLandmarkCsv} from './landmarkCsv';

async function readText(path: string): Promise<string> {
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new InvalidFileError(path, [{message: 'The file is not UTF-8. Save it as UTF-8.'}]);
  }
}

function getLineNumber(text: string, offset: number): number | undefined {
  return offset >= 0 ? text.slice(0, offset).split('\n').length : undefined;
}

function parseJson(path: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const {message} = error as SyntaxError;
    const line = getLineNumber(text, Number(/at position (\d+)/.exec(message)?.[1]));
    throw new InvalidFileError(path, [{line, message: message.replace(/\s+/g, ' ')}]);
  }
}

function parseSettings(path: string, text: string): CampusSettings {
  // Every key of the format is unique, also across nesting levels.
  const locateProblem = (key: unknown, message: string): FileProblem => ({
    line: getLineNumber(text, text.indexOf(`"${String(key)}"`)),
    message,
  });
  const result = campusSettingsSchema.safeParse(parseJson(path, text), {reportInput: true});
  if (!result.success) {
    const problems = result.error.issues.map(issue => {
      const key = issue.code === 'unrecognized_keys' ? issue.keys[0] : issue.path.at(-1);
      return locateProblem(key, describeIssue(issue));
    });
    throw new InvalidFileError(path, problems);
  }
  const settings = result.data;
  const problems = [
    ...validateCampusDetails(settings),
    ...validateTariff(settings.tariff, COUNTRY_SETTINGS[settings.countryCode].currency),
  ].map(error => locateProblem(error.details.field, error.message));
  if (problems.length > 0) {
    throw new InvalidFileError(path, problems);
  }
  return settings;
}

/** Reads `<id>.json` and the `<id>.csv` beside it. An error lists every problem of one file. */
export async function readCampusFiles(settingsPath: string): Promise<CampusImport> {
  const {dir, name, ext} = parse(settingsPath);
  if (ext.toLowerCase() !== '.json') {
    const message = `Expected the path of ${name}.json; ${name}.csv is read from beside it.`;
    throw new InvalidFileError(settingsPath, [{message}]);
  }
  const settings = parseSettings(settingsPath, await readText(settingsPath));
  const csvPath = format({dir, name, ext: '.csv'});
  const landmarks = parseLandmarkCsv(csvPath, await readText(csvPath), settings.countryCode);
  return {settings, landmarks};
}
