/** Settles with `task`, or resolves after `timeoutMs` while `task` continues. */
export function waitAtMost(task: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(undefined), timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
