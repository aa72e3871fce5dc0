/* The report: the project first, then each image from the top of a page. */
@page {
  margin: 12mm 11mm 15mm;

  /* A box on each edge keeps out Chromium's own date, title and file path. */
  @top-left {
    content: '';
  }

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    padding-right: 4mm;
    color: #5c5f66;
    font:
      8pt Roboto,
      system-ui,
      sans-serif;
  }
}

:root {
  font-size: 10pt;
  /* Printing would otherwise darken the white figures on the pictures. */
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.on-screen {
  display: none;
}

.on-paper {
  display: block;
}

/* Fills A4's width. The padding is for a marker on a picture's edge. */
main {
  width: calc(var(--page-width) + 2rem);
  padding: 0 1rem;
}

/* The break is forced because Safari ignores break-inside. */
article {
  margin: 0;
  break-before: page;
}

/* Firefox has no margin boxes, but it too repeats a table's head on each page. */
.sheet {
  display: table;
  table-layout: fixed;
  width: 100%;

  > header {
    display: table-header-group;
    break-inside: avoid;
  }

  > div {
    display: table-cell;
  }
}

.listed {
  margin-top: 1rem;
}

/* Firefox ignores break-before, so the legend makes the room for the line to sign, and stays with it. */
.listed > :last-child {
  padding-bottom: 5rem;
  break-inside: avoid;
}

.signature {
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 2rem;
  margin-top: -1.5rem;
  color: var(--muted);
  font-size: 0.875rem;

  > * {
    border-top: 1px solid var(--text);
  }
}
