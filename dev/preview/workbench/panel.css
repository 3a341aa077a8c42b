h1,
h2,
p,
pre {
  margin: 0;
}

h1 {
  font: 22px Rubik-Bold;
}

h2 {
  margin-bottom: 4px;
  font: 15px Rubik-Medium;
}

header {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
}

.notice {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--warning-background);
  color: var(--warning);
}

.hint,
small {
  color: var(--secondary-text);
}

[role='alert'],
button.destructive {
  color: var(--destructive);
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
}

.wide {
  grid-column: 1 / -1;
}

.card {
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 36px;
}

.field.compact {
  min-height: 22px;
  color: var(--secondary-text);
}

fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 8px 0 4px;
  padding: 0;
  border: 0;
}

fieldset:disabled {
  opacity: 0.55;
}

.barcodes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(155px, 1fr));
  gap: 6px;
}

.barcodes button {
  display: grid;
  align-content: center;
  padding: 6px 12px;
  text-align: left;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button-row input {
  flex: 1;
}

.cards > .button-row button {
  background: var(--surface);
}

button,
select,
input:not([type]) {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--tile);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

select {
  width: 55%;
}

input:not([type]) {
  border: 1px solid var(--border);
  background: none;
}

button:enabled {
  cursor: pointer;
}

button:enabled:hover {
  filter: brightness(0.95);
}

button.primary {
  padding: 0 20px;
  background: var(--primary);
  color: var(--on-primary);
}

[role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--outline);
  cursor: pointer;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

pre {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--tile);
  font: inherit;
  white-space: pre-wrap;
}
