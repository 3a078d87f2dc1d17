@font-face {
  font-family: 'Source Sans 3';
  font-display: swap;
  font-weight: 200 900;
  src: url('fonts/source-sans-3-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: 'Source Sans 3';
  font-display: swap;
  font-weight: 200 900;
  src: url('fonts/source-sans-3-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122;
}

:root {
  color-scheme: light dark;
  --background: #f3f5f4;
  --card-background: #ffffff;
  --input-border: #c3ccc9;
  --foreground: #10201e;
  --muted-foreground: #566361;
  --brand: #0b6b62;
  --brand-background: #ddf1ed;
  --brand-foreground: #ffffff;
  --warning: #8f4a05;
  --warning-background: #fdeed8;
  --destructive: #c2281d;
  --logo-amber: #f2a93b;
  --logo-teal: var(--brand);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1211;
    --card-background: #1b2322;
    --input-border: #45524f;
    --foreground: #f1f5f4;
    --muted-foreground: #a0aeab;
    --brand: #6fd6c6;
    --brand-background: #123c37;
    --brand-foreground: #06211e;
    --warning: #f6be6e;
    --warning-background: #402c10;
    --destructive: #ff7a70;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px 16px 24px;
  background: var(--background);
  color: var(--foreground);
  font:
    1.0625rem/1.35 'Source Sans 3',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  flex: 1;
  gap: 20px;
  align-content: start;
  width: 100%;
  max-width: 28rem;
  margin-inline: auto;
}

footer {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  color: var(--muted-foreground);
  font-size: 0.9375rem;
  font-weight: 600;
}

.logo {
  flex: none;
  width: 18px;
  height: 18px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.title {
  font-size: 1.375rem;
  line-height: 1.27;
}

.secondary,
.caption {
  color: var(--muted-foreground);
  font-size: 0.9375rem;
}

.caption {
  font-size: 0.8125rem;
  text-align: center;
}

.own-card {
  --logo-teal: #bfe8e0;
  min-height: 144px;
  padding: 20px 22px;
  border-radius: 28px;
  background: linear-gradient(150deg, #0e7d72, #08403b);
  color: #ffffff;
}

.own-card h1 {
  margin-bottom: 2px;
  font-size: 1.625rem;
  line-height: 1.23;
}

.own-card .logo {
  float: right;
  width: 32px;
  height: 32px;
  margin-left: 12px;
}

form {
  display: grid;
  gap: 12px;
}

label {
  display: block;
  padding: 0 4px 6px;
  font-size: 0.9375rem;
  font-weight: 600;
}

label .secondary {
  font-weight: 400;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card-background);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--destructive);
  outline-color: var(--destructive);
}

.field-error {
  padding: 6px 4px 0;
  color: var(--destructive);
  font-size: 0.9375rem;
}

.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 4px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--brand);
  color: var(--brand-foreground);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.92;
}

.button:active {
  opacity: 0.8;
}

.warning {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 0.9375rem;
}

.warning strong {
  display: block;
}

.notice {
  display: grid;
  gap: 12px;
  align-content: center;
  justify-items: center;
  padding: 32px 20px;
  border-radius: 28px;
  background: var(--card-background);
  text-align: center;
  text-wrap: balance;
}

.notice > p {
  color: var(--muted-foreground);
}

.notice .button {
  margin-top: 12px;
}

main:has(> .notice:only-child) {
  align-content: center;
}

.badge {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--brand-background);
  color: var(--brand);
}

.badge svg {
  width: 30px;
  height: 30px;
}

@media (min-width: 56rem) {
  main {
    align-content: center;
  }

  main:has(.own-card) {
    grid-template-columns: 1fr 1fr;
    gap: 56px;
    align-items: center;
    max-width: 54rem;
  }

  .own-card {
    min-height: 240px;
    padding: 28px 30px;
  }

  .own-card h1 {
    font-size: 2rem;
  }
}
