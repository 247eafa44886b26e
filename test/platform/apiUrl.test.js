import { readApiUrl } from '../../src/config/api';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('readApiUrl returns an HTTPS address without spaces or a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://api.example.com/v1/ ';

  expect(readApiUrl()).toBe('https://api.example.com/v1');
});

test('readApiUrl returns null if no address is set', () => {
  expect(readApiUrl()).toBeNull();
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])('readApiUrl refuses %s', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  expect(readApiUrl()).toBeNull();
  expect(logError).toHaveBeenLastCalledWith(expect.stringContaining(apiUrl));
});
