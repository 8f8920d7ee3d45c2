import {familyColors} from '../../styles/tokens';
import {getColorFamily} from './colorFamily';

test.each(Object.entries(familyColors))(
  'the %s swatch %s belongs to its own family',
  (family, hex) => {
    expect(getColorFamily(hex)).toBe(family);
  },
);

test.each([
  ['pure black', '#000000', 'black'],
  ['pure white', '#FFFFFF', 'white'],
  ['undyed wool', '#F3E9D2', 'white'],
  ['charcoal', '#45454A', 'grey'],
  ['navy', '#1E2C52', 'blue'],
  ['teal', '#1F7A80', 'blue'],
  ['burgundy', '#6E1F2E', 'red'],
  ['mulberry', '#5C1F42', 'purple'],
  ['salmon', '#FA8072', 'pink'],
  ['rosewood', '#6B4442', 'brown'],
  ['bronze', '#8A6A2F', 'brown'],
  ['olive', '#808000', 'green'],
])('%s (%s) is %s', (_name, hex, expectedFamily) => {
  expect(getColorFamily(hex)).toBe(expectedFamily);
});

test('a malformed hex throws an error that names it', () => {
  expect(() => getColorFamily('blue')).toThrow('got blue');
});
