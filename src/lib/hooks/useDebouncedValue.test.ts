import {act, renderHook} from '@testing-library/react-native';

import {useDebouncedValue} from './useDebouncedValue';

jest.useFakeTimers();

test.each([
  [299, ''],
  [300, 'ha'],
])('%i ms after the last change the value is "%s"', (elapsedMs, expected) => {
  const {result, rerender} = renderHook(useDebouncedValue, {initialProps: ''});
  rerender('h');
  act(() => jest.advanceTimersByTime(200));
  rerender('ha');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
