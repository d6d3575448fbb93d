export interface Mutex {
  /** Runs `task` once every earlier task has settled. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
