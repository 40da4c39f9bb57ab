import { convertTemperatureDelta } from '../conversion';

it('scales a temperature difference without the Fahrenheit offset', () => {
  expect(convertTemperatureDelta(0.5, 'imperial')).toBe(0.9);
});
