import { logError } from '../logError';

it("logs an error's name and code without its message", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  logError('store sample', Object.assign(new RangeError('bpm=250'), { code: 'invalid-value' }));

  expect(warn.mock.calls).toEqual([['Failed to store sample: name=RangeError code=invalid-value']]);
});
