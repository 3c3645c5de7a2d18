/** A day as `YYYY-MM-DD`, chosen in the browser's own picker. `value` may be empty. */
const DateField = ({ label, value, onChange, max, className = '' }) => (
  <input
    type="date"
    aria-label={label}
    value={value ?? ''}
    max={max}
    onChange={({ target }) => target.value && onChange(target.value)}
    className={`min-h-12 min-w-0 rounded border border-solid border-edge bg-surface px-3 text-base text-ink ${className}`}
  />
);

export default DateField;
