import type {z} from 'zod';

export interface FileProblem {
  line?: number;
  message: string;
}

/** Its message has one `path:line: problem` line per problem. */
export class InvalidFileError extends Error {
  constructor(path: string, problems: FileProblem[]) {
    super(
      problems.map(({line, message}) => `${path}${line ? `:${line}` : ''}: ${message}`).join('\n'),
    );
    this.name = 'InvalidFileError';
  }
}

/** `issue` must come from a parse with `reportInput`. */
export function describeIssue({code, path, input, message}: z.core.$ZodIssue): string {
  if (code === 'unrecognized_keys' || path.length === 0) {
    return `${message}.`;
  }
  const field = path.join('.');
  return input === undefined
    ? `${field} is missing.`
    : `${field} ${JSON.stringify(input)}: ${message}.`;
}
