figure {
  display: flex;
  max-width: 100%;
}

.frame {
  position: relative;
  align-self: flex-start;
  min-width: 0;

  > * {
    position: absolute;
    width: 100%;
    height: 100%;
    overflow: visible;
  }
}

.marker,
.box {
  fill: none;
  stroke-width: 2;
  stroke-linejoin: round;
}

.label {
  fill: #fff;
  text-rendering: geometricPrecision;

  rect {
    fill: #000;
    fill-opacity: 0.7;
  }
}

.scale {
  position: relative;
  flex: none;
  width: 5rem;
  margin-left: 0.5rem;

  svg {
    position: absolute;
    width: 0.875rem;
    height: 100%;
    outline: 1px solid var(--muted);
  }
}

.tick {
  position: absolute;
  left: 0.875rem;
  display: flex;
  align-items: center;
  gap: 0.15rem;
  height: 0;
  font-size: 0.8125rem;
  white-space: nowrap;

  &::before {
    content: '';
    width: 0.25rem;
    border-top: 1px solid var(--muted);
  }
}
