import { addMonths, getChartEndMonth, monthOf } from '@urjapath/domain/spending';
import { describe, expect, test } from 'vitest';

describe('spending months', () => {
  test('start at midnight IST', () => {
    expect(monthOf(Date.parse('2030-01-31T18:30:00Z'))).toBe('2030-02');
  });

  test('cross a year boundary', () => {
    expect(addMonths('2030-01', -1)).toBe('2029-12');
  });

  test.each([
    { month: '2030-01', expectedEndMonth: '2030-01' },
    { month: '2029-08', expectedEndMonth: '2030-01' },
    { month: '2029-07', expectedEndMonth: '2029-07' },
  ])('$month is on the chart that ends at $expectedEndMonth', ({ month, expectedEndMonth }) => {
    expect(getChartEndMonth(month, '2030-01')).toBe(expectedEndMonth);
  });
});
