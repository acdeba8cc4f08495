/** Returns a function that runs each task after the previous one has resolved or rejected. */
export function createSerialExecutor(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
