export function Section({ title, isWide = false, children }) {
  return (
    <section className={isWide ? 'card wide' : 'card'}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, isOn, onChange }) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` is a list of `[value, label]`. Values may be any JSON. */
export function Choice({ label, value, options, onChange }) {
  return (
    <label className="field">
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={(event) => onChange(JSON.parse(event.target.value))}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
