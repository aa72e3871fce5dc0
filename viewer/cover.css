/* On paper the count is under the title. On screen it is between the filters and their table. */
@media screen {
  .cover .sheet > div {
    display: flex;
    flex-direction: column;
  }

  .filters,
  .summary,
  .listed {
    order: 1;
  }

  .summary {
    margin: 1.5rem 0 0.5rem;
  }

  .listed {
    overflow-x: auto;
  }
}

.findings {
  width: 100%;
  min-width: 42rem;
  border-spacing: 0;
  font-size: 0.875rem;

  tr {
    break-inside: avoid;
  }

  th,
  td {
    padding: 0.3rem 0 0.3rem 1rem;
    border-bottom: 1px solid var(--hairline);
    text-align: left;
    vertical-align: baseline;
  }

  thead th {
    border-color: var(--text);
  }

  tr > :first-child {
    width: 0;
    padding-left: 0;
  }

  tbody th,
  .figure {
    width: 0;
    white-space: nowrap;
  }

  .figure {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }

  small {
    display: block;
    color: var(--muted);
    font-weight: normal;
  }

  .tags {
    font-size: smaller;
  }
}
