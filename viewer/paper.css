/* The report: the project first, then one image on each page. */
@page {
  margin: 15mm 11mm;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    color: #5c5f66;
    font:
      8pt Roboto,
      system-ui,
      sans-serif;
  }
}

:root {
  font-size: 9.5pt;
}

.on-screen {
  display: none;
}

.on-paper {
  display: block;
}

/*
 * Fits A4 and Letter alike, so what fitToPaper.ts measures holds on both.
 * The padding is for a marker on a picture's edge.
 */
main {
  width: 186mm;
  padding: 0 3mm;
}

.summary {
  margin-top: 2rem;
  padding-top: 0.75rem;
  border-top: 2px solid var(--text);
}

/* The break is forced because Safari ignores break-inside. */
article {
  margin: 0;
  break-before: page;
  break-inside: avoid;
}

.compact .frame {
  --long-side: 60mm;
}

.columns .notes {
  columns: 3;
  column-rule: 1px solid var(--hairline);
}

.run-in {
  .written {
    white-space: normal;
  }

  .line-end::before {
    content: ' ¶';
    color: var(--muted);
  }

  .tags li {
    display: inline;
    -webkit-box-decoration-break: clone;
    box-decoration-break: clone;
    padding-block: 0;
  }
}

.small :is(.notes, .tags) {
  font-size: 7pt;
  line-height: 1.25;
}

.tiny .frame {
  --long-side: 45mm;
}

.tiny :is(.notes, .tags) {
  font-size: 5pt;
  line-height: 1.2;
}
