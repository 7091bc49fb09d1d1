/* The custom properties and fonts come from theme.css, which the build generates from the app's tokens. */
@import '../ruby.css';

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

html {
  background: var(--color-ground);
  color: var(--color-ink);
  color-scheme: light dark;
  -webkit-tap-highlight-color: transparent;
}

body {
  width: 360px;
  font: var(--text-body);
}

/* A desktop popup takes the size of its content; a phone shows it as a sheet of the screen's width. */
@media (pointer: coarse) {
  body {
    width: auto;
    min-width: 320px;
  }
}

.title-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--size-row);
  padding: 0 var(--size-gutter);
  background: var(--color-titleBar);
  color: var(--color-onTitleBar);
}

h1 {
  font: var(--text-title);
}

h2 {
  padding: 20px var(--size-gutter) 0;
  color: var(--color-faint);
  font: var(--text-footnoteLabel);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: var(--size-row);
  padding: 5px var(--size-gutter);
  border-bottom: 1px solid var(--color-hairline);
}

label.row,
label.row input,
select,
button {
  cursor: pointer;
}

label.row:active {
  background: var(--color-sunken);
}

.row-label {
  min-width: 0;
  font: var(--text-label);
}

.row-detail {
  display: block;
  color: var(--color-faint);
  font: var(--text-detail);
  overflow-wrap: anywhere;
}

#site-row {
  padding-block: 14px;
  border-bottom: none;
}

#site-row[hidden] + .status {
  margin-top: var(--size-gutter);
}

dd {
  color: var(--color-muted);
  text-align: end;
}

[role='switch'] {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 3px;
  border-radius: 15px;
  background: var(--color-faint);
  appearance: none;
}

[role='switch']::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--color-ground);
}

[role='switch']:checked {
  background: var(--color-accent);
}

[role='switch']:checked::before {
  translate: 20px;
}

.select {
  position: relative;
  flex: none;
}

.select::after {
  content: '';
  position: absolute;
  top: calc(50% - 6px);
  right: 3px;
  width: 8px;
  height: 8px;
  border: solid var(--color-faint);
  border-width: 0 2px 2px 0;
  border-radius: 1px;
  rotate: 45deg;
  pointer-events: none;
}

select {
  min-height: var(--size-touch);
  padding: 0 22px 0 0;
  border: none;
  border-radius: var(--radius-tag);
  background: var(--color-ground);
  color: var(--color-muted);
  font: inherit;
  text-align-last: end;
  appearance: none;
  field-sizing: content;
}

.status {
  margin-inline: var(--size-gutter);
  padding: 12px 16px;
  border-radius: var(--radius-button);
  background: var(--color-sunken);
}

.status-title {
  font: var(--text-detailLabel);
}

.status-detail {
  color: var(--color-muted);
  font: var(--text-detail);
}

.status[data-tone='active'] {
  background: var(--color-accentTint);
  color: var(--color-accent);
}

.status[data-tone='error'] {
  color: var(--color-danger);
}

button {
  width: 100%;
  min-height: var(--size-touch);
  margin-block: 12px 4px;
  border: none;
  border-radius: var(--radius-button);
  background: var(--color-accent);
  color: var(--color-onAccent);
  font: var(--text-label);
}

button:active {
  scale: 0.97;
}

/* The line height leaves room for ruby, so that the text keeps its baseline without any. */
.preview {
  min-height: 64px;
  padding: 16px var(--size-gutter) 6px;
  background: var(--color-sunken);
  font-size: 19px;
  line-height: 42px;
}

.note {
  padding: 12px var(--size-gutter) 0;
  color: var(--color-muted);
  font: var(--text-detail);
}

footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 2px var(--size-gutter);
  color: var(--color-faint);
  font: var(--text-footnote);
}

footer a {
  color: var(--color-accent);
  font: var(--text-footnoteLabel);
  line-height: var(--size-touch);
  text-decoration: none;
}

footer a:is(:hover, :active) {
  text-decoration: underline;
}

@media (prefers-reduced-motion: no-preference) {
  [role='switch'],
  [role='switch']::before,
  button {
    transition: 150ms;
    transition-property: background-color, translate, scale;
  }
}

@media (forced-colors: active) {
  [role='switch'] {
    appearance: auto;
  }

  [role='switch']::before {
    content: none;
  }
}
