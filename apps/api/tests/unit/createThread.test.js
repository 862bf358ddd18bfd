import { describe, expect, it } from 'vitest';
import createThread from '../../lib/createThread.js';

describe('createThread', () => {
  it('should disable require() of ES modules, during which stopping a thread aborts the process', async () => {
    const thread = createThread(new URL('../support/featuresWorker.js', import.meta.url));

    const features = await thread.run().finally(() => thread.destroy());

    expect(features.require_module).toBe(false);
  });
});
