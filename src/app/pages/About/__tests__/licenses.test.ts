import { dependencies } from '../../../../../package.json';
import { libraries } from '../licenses.json';

it('lists every production dependency; otherwise run `npm run generate -- licenses`', () => {
  const listedNames = new Set(libraries.map(({ name }) => name));

  expect(Object.keys(dependencies).filter((name) => !listedNames.has(name))).toEqual([]);
});
