:root {
  --primary: #075e9b;
  --tint: #e3f1fc;
  --text: #17202a;
  --secondary: #55606e;
  --line: #cbd3dd;
  color: var(--text);
  background: linear-gradient(160deg, #d3deea, #dbe6df) fixed;
  font:
    14px/1.35 Lato-Bold,
    sans-serif;
}

body {
  margin: 0;
}

#root {
  display: grid;
  grid-template: 100vh / minmax(0, 1fr) 520px;
}

@media (max-width: 860px) {
  #root {
    grid-template: 100vh auto / minmax(0, 1fr);
  }
}

.stage {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 14px 28px 26px;
  overflow: clip;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px 12px;

  > div {
    padding: 3px;
    border-radius: 13px;
    background: #fff9;
  }

  button {
    border-color: transparent;
  }

  button:not(:hover, [aria-pressed='true']) {
    background: none;
  }
}

.room {
  position: relative;
  flex: 1;
}

iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 0;
  border-radius: 14px;
  background: white;
  box-shadow:
    0 0 0 10px var(--text),
    0 18px 50px 10px #10182840;

  &.phone {
    border-radius: 44px;
  }
}
