:root {
  color-scheme: light dark;
  --background: #f9f8f6;
  --surface: #ffffff;
  --text: #18150f;
  --text-secondary: #4a4234;
  --text-muted: #6f6554;
  --text-inverse: #ffffff;
  --border: #e6e2dc;
  --border-strong: #948b7c;
  --accent: #f7a21b;
  --on-accent: #18150f;
  --accent-text: #925000;
  --accent-surface: #fcefd6;
  --success-text: #1f6b4a;
  --success-surface: #e2f1e7;
  --danger-text: #a61e30;
  --danger-surface: #fae9ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #12100c;
    --surface: #1d1a15;
    --text: #f6f3ee;
    --text-secondary: #d3ccc0;
    --text-muted: #a79e8f;
    --text-inverse: #18150f;
    --border: #332e26;
    --border-strong: #786f61;
    --accent-text: #ffbe5c;
    --accent-surface: #3a2a0e;
    --success-text: #7fd3a5;
    --success-surface: #16301f;
    --danger-text: #ff9aa5;
    --danger-surface: #3b171b;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text-secondary);
  font-family: Onest, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
}

main {
  flex: 1;
  padding: 32px 0 40px;
}

footer {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  column-gap: 16px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

footer a {
  padding: 12px 0;
  color: var(--text-muted);
  font-weight: 400;
}

h1,
h2,
.brand {
  color: var(--text);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

h1 {
  margin: 0 0 12px;
  font-size: 1.75rem;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--border-strong);
}

strong,
label {
  color: var(--text);
  font-weight: 600;
}

a {
  color: var(--accent-text);
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

label {
  display: block;
  margin: 24px 0 6px;
  font-size: 0.875rem;
}

input {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--danger-text);
  outline-color: var(--danger-text);
}

.code-input {
  min-height: 64px;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.brand {
  flex: 1;
  font-size: 1.5rem;
}

.chip {
  padding: 11px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  text-decoration: none;
}

.lead {
  font-size: 1.0625rem;
}

.error {
  margin: 8px 0 0;
  color: var(--danger-text);
  font-size: 0.875rem;
}

.card {
  margin: 20px 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.card > :last-child {
  margin-bottom: 0;
}

.button {
  display: block;
  width: 100%;
  margin: 20px 0 12px;
  padding: 14px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.chip:active {
  opacity: 0.8;
}

.button.danger {
  background: var(--danger-text);
  color: var(--text-inverse);
}

.button.secondary {
  background: none;
  box-shadow: inset 0 0 0 1px var(--border-strong);
  color: var(--text);
}

.icon {
  display: block;
  width: 64px;
  height: 64px;
  margin-bottom: 20px;
  padding: 17px;
  border-radius: 18px;
  background: var(--accent-surface);
  fill: none;
  stroke: var(--accent-text);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon.danger {
  background: var(--danger-surface);
  stroke: var(--danger-text);
}

.icon.success {
  background: var(--success-surface);
  stroke: var(--success-text);
}
