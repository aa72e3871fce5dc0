/* One image. Sizes are in rem, so that paper.css scales them all at once. */
article {
  margin-top: 3rem;

  .groups {
    flex: 1 1 18rem;
    break-inside: avoid;
  }

  .facts > div {
    grid-template-columns: auto 1fr;
    padding: 0.1rem 0;
  }

  .facts dd {
    text-align: right;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 1rem;
  margin-top: 1rem;
  break-inside: avoid;

  > figure + .groups {
    margin-top: -1rem;
  }
}

.aside {
  display: grid;
  flex: 1 1 17rem;
  gap: 1rem;
}

.readings {
  display: grid;
  flex: 1 1 7.5rem;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  align-items: end;
  gap: 0.75rem 0.5rem;
  font-variant-numeric: tabular-nums;

  dt {
    display: flex;
    align-items: center;
    gap: 0.25rem;
    min-height: 1.5rem;
    font-size: 0.875rem;
    line-height: 1.2;
  }

  svg {
    flex: none;
    order: -1;
    width: 1.5rem;
    height: 1.5rem;
  }

  /* On white paper, only its black edge shows a white box. */
  .spot-box > :first-child {
    stroke-width: 7;
  }

  dd {
    font-size: 1.25rem;
    font-weight: 600;
    line-height: 1.25;
  }
}
