import { formatPhone, formatQuantity, formatRupees } from './numberFormats';

test.each([
  [0, '₹0'],
  [14, '₹14'],
  [12.5, '₹12.50'],
  [120000, '₹1,20,000'],
  [0.1 + 0.2, '₹0.30'],
  [99.999, '₹100'],
])('formats %d rupees as %s', (amountInr, expected) => {
  expect(formatRupees(amountInr)).toBe(expected);
});

test('formats a quantity without trailing zeros', () => {
  expect(formatQuantity(1250.5)).toBe('1,250.5');
});

test('groups a phone number in fives', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});
