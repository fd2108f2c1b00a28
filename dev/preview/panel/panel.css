.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 16px 18px;
  overflow-y: auto;
  background: #f4f6f8;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 22px/1.4 Lato-Black;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 16px Lato-Black;

  &[data-step]::before {
    content: attr(data-step);
    width: 22px;
    border-radius: 50%;
    color: white;
    background: var(--primary);
    font: 12px/22px Lato-Black;
    text-align: center;
  }
}

p {
  color: var(--secondary);
  font-family: Lato-Regular;
}

a {
  color: var(--primary);
  font-family: Lato-Bold;
}

small {
  display: block;
  color: var(--secondary);
  font: 12px/1.4 Lato-Regular;
}

button,
select {
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 10px;
  color: inherit;
  background: white;
  font: 13px/18px Lato-Bold;
  cursor: pointer;

  &:hover {
    background: var(--tint);
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }

  &.primary,
  &[aria-pressed='true'] {
    border-color: var(--primary);
    color: white;
    background: var(--primary);
  }
}

select {
  width: 100%;
  padding-inline: 6px;

  &[data-unusual='true'] {
    background: #fdf0ce;
  }
}

.card {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: white;
  box-shadow:
    0 1px 2px #1018280d,
    0 6px 18px #1018280f;

  &[data-wanted='true'] {
    box-shadow:
      0 0 0 2px var(--primary),
      0 6px 24px #075e9b42;
  }
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(135px, 1fr));
  gap: 6px;

  button {
    text-align: left;
  }

  label:last-child {
    grid-column: span 2;
  }
}

.row,
.mail {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.gap {
  flex: 1;
}

.mail {
  justify-content: space-between;
  padding: 7px 10px;
  border-radius: 10px;
  background: var(--tint);
}
