// Lets concurrent callers share one query. No result is ever cached.
import DataLoader from 'dataloader';

const TASK_BATCH_DELAY_MS = 20;

/** Batches the calls of one event loop turn. `lookUp` returns one value per key, in order. */
export function batchLookups<Key, Value>(
  lookUp: (keys: readonly Key[]) => Promise<Value[]>
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(lookUp, {
    cache: false,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return key => loader.load(key);
}

/** Batches the calls of TASK_BATCH_DELAY_MS. For work that no response waits for. */
export function batchTasks<Input>(
  runTasks: (inputs: Input[]) => Promise<void>
): (input: Input) => Promise<void> {
  const loader = new DataLoader<Input, void>(
    async inputs => {
      await runTasks([...inputs]);
      return inputs.map(() => undefined);
    },
    {
      cache: false,
      batchScheduleFn: dispatch => setTimeout(dispatch, TASK_BATCH_DELAY_MS),
    }
  );
  return input => loader.load(input);
}
