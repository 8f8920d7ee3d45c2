interface Deferred<Value> {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
}

/** Creates a promise that the test resolves, such as a delayed response. */
export const createDeferred = <Value>(): Deferred<Value> => {
  let resolve!: Deferred<Value>['resolve'];
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
};
