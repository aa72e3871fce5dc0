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
