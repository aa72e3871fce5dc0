@import './entry.css';

:root {
  --raised: #f2f3f5;
  --text: #1d1d1f;
  --muted: #5c5f66;
  --action: #0b4fd0;
  --hairline: #d9dbe0;
  --error: #c01818;
  --page-width: 60rem;

  color-scheme: only light;
  color: var(--text);
  font:
    16px/1.4 Roboto,
    system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden],
.on-paper {
  display: none;
}

main {
  max-width: var(--page-width);
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  margin: 1rem 0 0.25rem;
  font-size: 1rem;
  break-after: avoid;
}

.muted,
dt {
  color: var(--muted);
}

.written {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.375rem max(1rem, (100% - var(--page-width)) / 2 + 1rem);
  background: #000;
  color: #fff;
  font-size: 1.25rem;
  font-weight: 500;
}

button {
  min-height: 3rem;
  padding: 0 1.25rem;
  border: 0;
  border-radius: 4px;
  background: var(--action);
  color: #fff;
  font: inherit;
  font-size: 1rem;
  cursor: pointer;

  &:hover,
  &:active {
    filter: brightness(1.2);
  }

  &:focus-visible {
    outline: 2px solid #fff;
  }
}

.project > :last-child {
  margin-top: 1rem;
}

.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  column-gap: 2rem;
}

.facts {
  display: grid;
  grid-template-columns: 12rem minmax(0, 1fr);
  align-content: start;

  > * {
    padding: 0.2rem 0;
    border-top: 1px solid var(--hairline);
  }
}

.tags li {
  display: inline-block;
  margin: 0 0.4em 0.3em 0;
  padding: 0.1em 0.6em;
  border: 1px solid var(--hairline);
  border-radius: 4px;
  background: var(--raised);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 2rem;
  margin-top: 1.5rem;
  padding: 1rem;
  background: var(--raised);
}

.field {
  position: relative;
  flex: 1 1 12rem;
  min-width: 0;

  label {
    display: block;
    font-weight: 500;
  }

  input,
  select {
    width: 100%;
    height: 3rem;
    border: 0;
    border-bottom: 1px solid var(--muted);
    border-radius: 0;
    outline: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  :focus {
    border-bottom: 3px solid var(--action);
  }

  [aria-invalid='true'] {
    border-bottom-color: var(--error);
  }

  ::placeholder {
    color: var(--muted);
  }
}

#unit {
  position: absolute;
  right: 0;
  line-height: 3rem;
}

#problem {
  color: var(--error);
  font-size: 0.875rem;
}

.summary {
  margin-top: 1rem;
}
