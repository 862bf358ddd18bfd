import { transformFileSync } from '@babel/core';
import { Platform } from 'react-native';

function compileApiUrl(envName, value) {
  jest.replaceProperty(process, 'env', { ...process.env, TEEWARD_API_URL: value });
  const { code } = transformFileSync(require.resolve('../../src/config/apiUrl'), {
    envName,
    configFile: require.resolve('../../babel.config'),
    caller: { name: 'metro', platform: Platform.OS },
  });
  return /"(https?:[^"]*)"/.exec(code)[1];
}

describe('the API URL', () => {
  it('should default to the host computer in development', () => {
    expect(compileApiUrl('development', undefined)).toBe(Platform.select({
      ios: 'http://localhost:3000',
      android: 'http://10.0.2.2:3000',
    }));
  });

  it('should accept HTTP in development', () => {
    expect(compileApiUrl('development', 'http://192.168.1.20:3000')).toBe('http://192.168.1.20:3000');
  });

  it('should normalise case, whitespace and a trailing slash', () => {
    expect(compileApiUrl('production', ' HTTPS://Api.Teeward.example/ ')).toBe('https://api.teeward.example');
  });

  it.each([
    undefined,
    'http://api.teeward.example',
    'api.teeward.example',
    'https://teeward.example/api',
  ])('should fail a release build for %s', (value) => {
    expect(() => compileApiUrl('production', value)).toThrow('TEEWARD_API_URL must be an HTTPS origin');
  });
});
