/* One image. Sizes are in rem, so that paper.css scales them all at once. */
article {
  margin-top: 2rem;
  padding-top: 1rem;
  border-top: 2px solid var(--text);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 0.75rem;
    margin-bottom: 0.75rem;

    > :last-child {
      margin-left: auto;
    }
  }
}

.simulated {
  padding: 0 0.5em;
  border: 1px solid #7a4b00;
  border-radius: 4px;
  background: #ffc233;
  font-weight: 500;
}

.pictures {
  display: flex;
  flex-wrap: wrap;
  row-gap: 0.5rem;
}

/* A portrait picture is as high as a landscape one is wide. */
.frame {
  --long-side: max((100% - 5.6rem) / 2, 16rem);

  position: relative;
  flex: none;
  width: calc(var(--long-side) * min(1, var(--shape)));
  aspect-ratio: var(--shape);

  img {
    position: absolute;
    width: 100%;
    height: 100%;
  }

  .marker {
    position: absolute;
    transform: translate(-50%, -50%);
  }
}

.no-photo {
  flex: 1 1 6rem;
  display: grid;
  place-items: center;
  border: 1px solid var(--hairline);
  color: var(--muted);
}

.scale {
  display: flex;
  flex: 0 0 5.5rem;
  flex-direction: column;
  gap: 0.25rem;
  padding-left: 0.5rem;
  font-size: 0.875rem;
  line-height: 1;
  white-space: nowrap;

  svg {
    flex: 1 1 0;
    width: 1.25rem;
    min-height: 0;
    border: 1px solid var(--muted);
  }
}

.marker {
  width: 1.75rem;
  height: 1.75rem;
  fill: none;
  stroke: #fff;
  stroke-width: 1.3;
  stroke-linejoin: round;
  stroke-linecap: round;

  .edge {
    stroke: #000;
    stroke-width: 3;
  }

  &.min {
    fill: #4da3ff;
  }

  &.max {
    fill: #ff5247;
  }
}

.readings {
  display: flex;
  flex-wrap: wrap;
  margin-top: 0.75rem;
  font-variant-numeric: tabular-nums;

  > div {
    flex: 1 1 9rem;
  }

  dt {
    display: flex;
    align-items: center;
    gap: 0.25rem;
    height: 1.75rem;
  }

  .min {
    margin: -0.75rem -0.3rem 0 -0.3rem;
  }

  .max {
    margin: 0.75rem -0.3rem 0 -0.3rem;
  }

  dd {
    font-size: 1.5rem;
    font-weight: 500;
  }
}

/* Its labels are short, and a time with its offset is long. */
article .groups > :last-child .facts {
  grid-template-columns: 6rem minmax(0, 1fr);
}

/* Each line runs in the direction of its own script. */
.notes {
  unicode-bidi: plaintext;
}
