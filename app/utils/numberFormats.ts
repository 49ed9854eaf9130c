const wholeFormat = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 0,
});
const paiseFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const quantityFormat = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 3,
});

/** `1,20,000` or `12.50`: paise appear only when there are some. */
export function formatAmount(amountInr: number): string {
  const hasPaise = Math.round(amountInr * 100) % 100 !== 0;
  return (hasPaise ? paiseFormat : wholeFormat).format(amountInr);
}

export function formatRupees(amountInr: number): string {
  return `₹${formatAmount(amountInr)}`;
}

export function formatQuantity(quantity: number): string {
  return quantityFormat.format(quantity);
}

/** `+919876543210` becomes `+91 98765 43210`. Other numbers are returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
