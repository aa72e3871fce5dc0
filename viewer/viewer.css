@import './cover.css';
@import './entry.css';
@import './filterBar.css';
@import './pictures.css';

:root {
  --raised: #f2f3f5;
  --text: #1d1d1f;
  --muted: #5c5f66;
  --action: #0b4fd0;
  --hairline: #d9dbe0;
  --error: #c01818;
  --amber: #ffc233;
  --page-width: 51rem;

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
  max-width: calc(var(--page-width) + 2rem);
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
  padding: 0.375rem max(1rem, (100% - var(--page-width)) / 2);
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

  &:enabled:is(:hover, :active) {
    filter: brightness(1.2);
  }

  &:disabled {
    background: var(--muted);
    cursor: default;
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
  font-size: 0.875rem;
}

.facts dd {
  text-align: left;
}

.facts > div {
  display: grid;
  grid-template-columns: 10rem minmax(0, 1fr);
  column-gap: 0.75rem;
  padding: 0.2rem 0;
  border-top: 1px solid var(--hairline);
  break-inside: avoid;
}

.tagged {
  display: flex;
  align-items: baseline;
  gap: 0.75rem;
  margin-top: 0.75rem;

  h3 {
    flex: none;
    margin: 0;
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

.running-head {
  display: flex;
  align-items: baseline;
  gap: 0.75rem;
  margin-bottom: 1rem;
  padding-bottom: 0.35rem;
  border-bottom: 2px solid var(--text);
  white-space: nowrap;
}

.project-name {
  flex: 1;
  color: var(--muted);
  text-align: right;
  white-space: normal;
  overflow-wrap: anywhere;
}

@media screen {
  .cover header {
    display: none;
  }
}

.badge {
  padding: 0 0.5em;
  border: 1px solid var(--muted);
  border-radius: 4px;
  font-size: 0.875rem;
  font-weight: 500;
}

.simulated {
  border-color: #7a4b00;
  background: var(--amber);
}

.warning {
  margin: 0.75rem 0;
  padding-left: 0.75rem;
  border-left: 4px solid var(--amber);
}

.legend:not(:empty) {
  margin-top: 0.75rem;
  color: var(--muted);
  font-size: 0.875rem;
  break-before: avoid;
}
