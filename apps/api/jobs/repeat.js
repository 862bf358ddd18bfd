/**
 * Runs `work` now and again after each pause, one run at a time. A failed run is logged, so the
 * loop outlives a database outage. `wake` cuts the pause short.
 */
export default function repeat(work, pauseMs, log) {
  let stopped = false;
  let woken = false;
  let endPause = () => {};

  const pause = () => new Promise((resolve) => {
    const timer = setTimeout(resolve, pauseMs);
    endPause = () => { clearTimeout(timer); resolve(); };
  });

  const loop = async () => {
    while (!stopped) {
      woken = false;
      await work().catch((err) => log.error({ err }, 'background work failed'));
      if (!woken) await pause();
    }
  };
  const finished = loop();

  const wake = () => { woken = true; endPause(); };
  return { wake, stop: () => { stopped = true; wake(); return finished; } };
}
