import { constants, setPriority } from "node:os";
import { extname } from "node:path";
import { parentPort, Worker, workerData } from "node:worker_threads";
import { Problem } from "@shelftrail/domain/problem";

type Message<Output> =
  { progress: number } | { output: Output } | { problem: ConstructorParameters<typeof Problem> };

interface ThreadOptions {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
  maxHeapMb?: number;
}

/**
 * Runs long computation off the event loop. `name` is the path under server/ of a file that
 * calls `serveThread`, without its `.thread.ts`, such as "planning/proposal".
 */
export function runThread<Input, Output>(
  name: string,
  input: Input,
  { signal, onProgress, maxHeapMb }: ThreadOptions = {},
): Promise<Output> {
  signal?.throwIfAborted();
  // The build keeps every entry point one folder deep, as the sources are.
  const file = new URL(`../${name}.thread${extname(import.meta.url)}`, import.meta.url);
  const worker = new Worker(file, {
    workerData: input,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
  const end = () => void worker.terminate();
  signal?.addEventListener("abort", end);

  return new Promise<Output>((resolve, reject) => {
    worker.on("message", (message: Message<Output>) => {
      if ("progress" in message) onProgress?.(message.progress);
      else if ("problem" in message) reject(new Problem(...message.problem));
      else resolve(message.output);
    });
    worker.on("error", reject);
    worker.on("exit", () =>
      reject(signal?.reason ?? new Error(`The ${name} thread gave no result`)),
    );
  }).finally(() => {
    signal?.removeEventListener("abort", end);
    end();
  });
}

/** The body of a `.thread.ts` file. A `Problem` that `work` throws reaches the caller as one. */
export async function serveThread<Input, Output>(
  work: (input: Input, reportProgress: (progress: number) => void) => Output | Promise<Output>,
): Promise<void> {
  // Requests get the processor first. Only Linux keeps a priority for each thread.
  if (process.platform === "linux") setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  const send = (message: Message<Output>) => parentPort?.postMessage(message);
  try {
    send({ output: await work(workerData as Input, (progress) => send({ progress })) });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    send({ problem: [error.code, error.status, error.text, error.details] });
  }
}
