* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 0 18px 48px;
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.45 "Plus Jakarta Sans",
    sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}
h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
h3,
h4,
.card h2 {
  font-size: 1rem;
  font-weight: 700;
}
ul {
  list-style: none;
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.5em;
  height: 1.5em;
  fill: currentColor;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.overline {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.brand {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 18px 4px;
  color: var(--link);
  font-size: 1.25rem;
  font-weight: 800;
}
.card {
  padding: 18px;
  border: 1px solid var(--outline);
  border-radius: 26px;
  background: var(--surface);
}
.tile,
.badge,
.verdict,
.photo {
  background: var(--tone-container);
  color: var(--tone);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 15px;
}
.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
}
.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.tonal {
  background: var(--link-container);
  color: var(--link);
}
.button:hover,
.button:active {
  filter: brightness(0.94);
}
