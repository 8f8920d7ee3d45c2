import {listVariantsForWidth} from './photoUrls';

test.each([
  [320, 320],
  [321, 540],
  [1170, 1440],
  [1441, 'full'],
])(
  'a view of %i pixels loads the variant %s',
  (pixelWidth, expectedVariant) => {
    expect(listVariantsForWidth(pixelWidth)[0]).toBe(expectedVariant);
  },
);

test('the alternatives are the smaller variants, largest first', () => {
  expect(listVariantsForWidth(700)).toEqual([720, 540, 320]);
});
