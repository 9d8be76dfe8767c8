export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after all earlier tasks have settled. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
