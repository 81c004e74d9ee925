:root {
  color-scheme: light dark;
  --page: light-dark(#eceef3, #111114);
  --card: light-dark(#ffffff, #1c1c1e);
  --control: light-dark(#f2f2f7, #2c2c2e);
  --text: light-dark(#0b0b0f, #ffffff);
  --muted: light-dark(#63636b, #a1a1aa);
  --primary: light-dark(#0062d6, #5aa9ff);
  --primary-tint: light-dark(#dbe9fc, #12294a);
  --danger: light-dark(#c4261d, #ff7a70);
  --danger-tint: light-dark(#fce8e6, #3d1714);
  --filled: #0a6ce8;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    system-ui,
    sans-serif;
}

button,
select {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

code {
  font-family: Menlo, monospace;
  user-select: all;
}

h2 {
  font-size: 16px;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  font: 1.25em/1 MaterialDesignIcons;
}

.page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 40px;
  margin-block: max(0px, (100vh - 900px) / 2);
  padding: 20px;
}

.panels {
  display: grid;
  flex: 0 1 580px;
  gap: 12px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 14px;
}

.page-header h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
}

.page-header p,
.note {
  color: var(--muted);
}

.note {
  font-size: 13px;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 62px;
  padding: 10px 16px;
  border-radius: 16px;
  background: var(--primary-tint);
  font-size: 15px;
  font-weight: 500;
}

.banner .icon {
  color: var(--primary);
  font-size: 24px;
}

.banner[role='alert'] {
  --primary: var(--danger);
  --primary-tint: var(--danger-tint);
}

.card {
  display: grid;
  gap: 12px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: var(--card);
}

.card header {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 24px;
}

.card header h2 {
  flex: 1;
}

.mail {
  display: flex;
  align-items: center;
  padding-block: 14px;
  color: var(--muted);
}

.mail code {
  color: var(--text);
  font-weight: 700;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 12px;
  border-radius: 10px;
  background: var(--control);
  font-weight: 600;
  transition:
    filter 0.15s,
    opacity 0.15s;
}

.button[data-variant='primary'] {
  background: var(--filled);
  color: #ffffff;
}

.button[data-variant='plain'] {
  min-height: 24px;
  padding: 0;
  background: none;
  color: var(--primary);
  font-size: 13px;
}

.button:enabled:hover {
  filter: brightness(0.94);
}

.button:enabled:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.4;
  cursor: default;
}

.select-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 10px 8px;
}

.select {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 500;
}

.select select {
  height: 36px;
  padding-left: 8px;
  border-right: 8px solid transparent;
  border-radius: 10px;
  background: var(--control);
  color: var(--text);
  font-size: 14px;
}
