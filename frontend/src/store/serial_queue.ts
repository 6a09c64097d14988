/** Runs tasks one at a time, in the order of submission. A task must not await a later task. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
