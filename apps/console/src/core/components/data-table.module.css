.frame {
  container-type: inline-size;
  position: relative;
  overflow-x: auto;
}

.frame td {
  max-width: 30rem;
  overflow-wrap: anywhere;
}

/* Too narrow for columns: each row is a block, with its headings beside it. */
@container (width < 48rem) {
  .frame thead {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .frame :is(table, tbody, tr) {
    display: block;
  }

  .frame tr {
    padding-block: var(--mantine-spacing-sm);
  }

  .frame td {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: var(--mantine-spacing-xs);
    max-width: none;
    padding: 0.125rem 0;
  }

  .frame td > div {
    flex: 1 1 9rem;
  }

  .frame td:has(> :empty) {
    display: none;
  }

  .frame td[data-heading]::before {
    content: attr(data-heading) / '';
    flex: 0 0 6.5rem;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}

@container (width >= 48rem) {
  .frame td:not(:first-child) {
    overflow-wrap: break-word;
  }

  .frame td:first-child {
    min-width: 10rem;
  }

  .actions {
    justify-content: end;
    white-space: nowrap;
  }
}

@container (width >= 58rem) {
  .actions {
    flex-wrap: nowrap;
  }
}
