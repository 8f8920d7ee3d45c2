import type {Needle} from './diary';

// Makers disagree on US 17 (12 or 12.75 mm) and US 19 (15 or 16 mm), so both sizes are listed.
const US_NEEDLE_SIZE_BY_MM: Record<number, string> = {
  2: '0',
  2.25: '1',
  2.5: '1.5',
  2.75: '2',
  3: '2.5',
  3.25: '3',
  3.5: '4',
  3.75: '5',
  4: '6',
  4.5: '7',
  5: '8',
  5.5: '9',
  6: '10',
  6.5: '10.5',
  8: '11',
  9: '13',
  10: '15',
  12: '17',
  12.75: '17',
  15: '19',
  16: '19',
  19: '35',
  20: '36',
  25: '50',
};

const US_HOOK_SIZE_BY_MM: Record<number, string> = {
  2.25: 'B-1',
  2.75: 'C-2',
  3.25: 'D-3',
  3.5: 'E-4',
  3.75: 'F-5',
  4: 'G-6',
  4.5: '7',
  5: 'H-8',
  5.5: 'I-9',
  6: 'J-10',
  6.5: 'K-10.5',
  8: 'L-11',
  9: 'M/N-13',
  10: 'N/P-15',
  15: 'P/Q',
  16: 'Q',
};

export const COMMON_SIZES_MM = [
  2, 2.25, 2.5, 2.75, 3, 3.25, 3.5, 3.75, 4, 4.5, 5, 5.5, 6, 6.5, 7, 8, 9, 10,
];

/** Returns the US needle size or hook letter, or null if the metric size has none. */
export const getUsSize = ({sizeMm, type}: Needle): string | null =>
  (type === 'crochet' ? US_HOOK_SIZE_BY_MM : US_NEEDLE_SIZE_BY_MM)[sizeMm] ??
  null;
