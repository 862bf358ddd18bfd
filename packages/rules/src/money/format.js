const formats = new Map();

const formatsOf = (currency) => {
  if (!formats.has(currency)) {
    const style = { style: 'currency', currency };
    const exact = new Intl.NumberFormat('en-US', style);
    const whole = new Intl.NumberFormat('en-US', { ...style, minimumFractionDigits: 0, maximumFractionDigits: 0 });
    const decimals = exact.resolvedOptions().maximumFractionDigits;
    formats.set(currency, { exact, whole, decimals });
  }
  return formats.get(currency);
};

export const currencyDecimals = (currency) => formatsOf(currency).decimals;

export const currencySign = (currency) => formatsOf(currency).whole.format(0).replace(/[\d\s]/g, '');

/** "112.50": the plain form, for fields and spreadsheets. */
export const decimalAmount = (minor, currency) => {
  const decimals = currencyDecimals(currency);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
};

/** "$112.50" and "$95.00": the form for totals, receipts and refunds. */
export const formatMoney = (minor, currency) => (
  formatsOf(currency).exact.format(decimalAmount(minor, currency))
);

/** "Free", "$95" or "$12.50": the form for price tags. */
export const formatPrice = (minor, currency) => {
  if (minor === 0) return 'Free';
  const { exact, whole, decimals } = formatsOf(currency);
  return (minor % (10 ** decimals) === 0 ? whole : exact).format(decimalAmount(minor, currency));
};
