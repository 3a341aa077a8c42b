import { useEffect, useState } from 'react';
import { HOUR_MS } from '../../../core/time.js';
import { Section } from './fields.js';

const STEPS = [
  ['+1 hour', HOUR_MS],
  ['+30 hours', 30 * HOUR_MS],
  ['+1 week', 7 * 24 * HOUR_MS],
];
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeStyle: 'short' });

export function ClockSection({ controls, clockOffsetMs, initialOffsetMs }) {
  const [systemNow, setSystemNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setSystemNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const setOffset = (offsetMs) => controls.setNow(Date.now() + offsetMs);

  return (
    <Section title="Clock">
      <p className="field">{TIME_FORMAT.format(systemNow + clockOffsetMs)}</p>
      <div className="button-row">
        {STEPS.map(([label, stepMs]) => (
          <button key={label} onClick={() => setOffset(clockOffsetMs + stepMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => setOffset(initialOffsetMs)}>Reset</button>
      </div>
    </Section>
  );
}
