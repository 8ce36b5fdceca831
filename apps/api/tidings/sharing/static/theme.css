/* Fonts, tokens and element defaults. The colors match the app's theme. */

@font-face {
  font-family: 'Instrument Serif';
  font-display: swap;
  src: url('fonts/instrument-serif-400.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('fonts/inter-400.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/inter-600.woff2') format('woff2');
}

:root {
  --background: #f4f0e8;
  --card: #ffffff;
  --muted: #eae4d8;
  --foreground: #12202a;
  --body-foreground: #38464f;
  --muted-foreground: #59656d;
  --primary: #0e5a6b;
  --primary-foreground: #ffffff;
  --primary-text: #0e5a6b;
  --primary-subtle: #e0edee;
  --destructive: #b3261e;
  --border: rgb(18 32 42 / 10%);
  --shadow: 0 6px 20px rgb(74 56 24 / 7%);
  --serif: 'Instrument Serif', Georgia, serif;
  --capsule-radius: 36px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1116;
    --card: #152028;
    --muted: #1f2c35;
    --foreground: #f3eee4;
    --body-foreground: #d2d3ce;
    --muted-foreground: #9aa6ac;
    --primary: #17727f;
    --primary-text: #8fd3de;
    --primary-subtle: #123640;
    --destructive: #ff8a7e;
    --border: rgb(255 255 255 / 10%);
    --shadow: none;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

/* Headings grow less than body text under large text, so that a long word still fits. */
h1 {
  font: clamp(1.625rem, 9.5vw, 2.25rem) / 1.25 var(--serif);
}

:is(h1, h2, h3, .label) {
  text-wrap: balance;
}

a {
  color: var(--primary-text);
}

a:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.label {
  font-weight: 600;
}

.caption {
  color: var(--muted-foreground);
  font-size: 0.8125rem;
}

.strikethrough {
  color: var(--muted-foreground);
  text-decoration: line-through;
}

.plain-text {
  white-space: pre-line;
}

.prose {
  color: var(--body-foreground);
  line-height: 1.55;
}

.prose > * + * {
  margin-top: 12px;
}

.prose :is(h2, h3, h4, h5, h6) {
  color: var(--foreground);
  font: clamp(1.1875rem, 6.5vw, 1.375rem) / 1.25 var(--serif);
}

.prose h2 {
  font-size: clamp(1.375rem, 7.5vw, 1.625rem);
}

.prose > * + :is(h2, h3) {
  margin-top: 24px;
}

.prose :is(ul, ol) {
  padding-left: 1.5rem;
}

.prose li + li {
  margin-top: 4px;
}

.prose blockquote {
  padding-left: 16px;
  border-left: 3px solid var(--primary-text);
}

.prose pre {
  white-space: pre-wrap;
}

.prose hr {
  border: solid var(--border);
  border-width: 1px 0 0;
}

.prose table {
  width: 100%;
  border-collapse: collapse;
}

.prose :is(th, td) {
  padding: 8px 8px 8px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
}
