export interface WriteQueue {
  /** Appends an idempotent operation, and retries the one that failed last, if any. */
  enqueue(operation: () => Promise<void>): void;
  /** Resolves when every operation has run or one has failed. Never rejects. */
  flush(): Promise<void>;
}

/**
 * Runs storage operations one at a time and stops at the first failure, so the stored state is
 * always the result of a prefix of the operations.
 */
export function createWriteQueue(onFailureChange: (hasFailed: boolean) => void): WriteQueue {
  const operations: (() => Promise<void>)[] = [];
  let activeRun: Promise<void> | null = null;

  async function runOperations(): Promise<void> {
    // Yields first, so that serialization never runs inside the caller's event handler.
    await Promise.resolve();
    let hasFailed = false;
    try {
      while (operations.length > 0) {
        await operations[0]();
        operations.shift();
      }
    } catch {
      hasFailed = true;
    }
    activeRun = null;
    onFailureChange(hasFailed);
  }

  function flush(): Promise<void> {
    activeRun ??= runOperations();
    return activeRun;
  }

  return {
    enqueue(operation) {
      operations.push(operation);
      void flush();
    },
    flush,
  };
}
