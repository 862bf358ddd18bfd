const INPUT_STYLE = {
  padding: 12, border: '1px solid gray', borderRadius: 12, font: '17px "Segoe UI", sans-serif',
};

function Picker({
  mode, value, min, label, dark, onChange,
}) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={min}
      // The value is empty while the date or time is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...INPUT_STYLE, colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}

export default { isDialog: false, Picker };
