import { Piscina } from 'piscina';

/** Returns a pool of one worker thread, whose `run(input)` calls the module's default export. */
export default function createThread(moduleUrl, options) {
  return new Piscina({
    filename: moduleUrl.href,
    minThreads: 1,
    maxThreads: 1,
    // The default blocks an idle thread, which would then not see its sockets and timers.
    atomics: 'disabled',
    // Node 20 aborts the process if a thread is stopped while it loads an ES module by `require`.
    execArgv: ['--no-experimental-require-module'],
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 },
    ...options,
  });
}
