import path from 'node:path';
import { describe, expect, it } from 'vitest';
import findDevSources from '../phone/findDevSources.js';

const toAbsolutePath = (relativePath) => path.resolve(import.meta.dirname, '../..', relativePath);

describe('findDevSources', () => {
  it('should return a source inside dev/', () => {
    const sources = ['apps/phone/index.js', 'dev/logins.js'].map(toAbsolutePath);
    expect(findDevSources(sources)).toEqual([toAbsolutePath('dev/logins.js')]);
  });

  it('should ignore the dev directory of a dependency', () => {
    const sources = ['apps/phone/index.js', 'node_modules/library/dev/index.js'].map(toAbsolutePath);
    expect(findDevSources(sources)).toEqual([]);
  });

  it('should throw when the source paths are not absolute', () => {
    expect(() => findDevSources(['index.js', '../../dev/logins.js'])).toThrow('Expected the source map to list');
  });
});
