/* The safe areas of each screen in devices.ts. A small phone has only a status bar. */
:root {
  --top: 20px;
  --side: 0px;
  --bottom: 0px;
}

@media (width: 390px) {
  :root {
    --top: 47px;
    --bottom: 34px;
  }
}

@media (height: 390px) {
  :root {
    --top: 0px;
    --side: 47px;
    --bottom: 21px;
  }
}

@media (min-width: 768px) and (min-height: 768px) {
  :root {
    --top: 24px;
    --bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so whatever pads itself by them gets these. */
[style*='safe-area-inset-top'] {
  padding: var(--top) var(--side) var(--bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:not([type='date']),
textarea {
  outline: none;
}

/* The app draws its own arrow. */
select {
  appearance: none;
}

input[type='date'] {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #e9edf2;
  font: 15px Lato-Bold;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top);
  padding: 0 calc(var(--top) * 0.7);
  overflow: hidden;
  font: clamp(13px, var(--top) / 3, 16px) Lato-Bold;

  &::before {
    content: attr(data-time);
  }
}

.home-bar {
  display: grid;
  place-items: end center;
  height: var(--bottom);
  overflow: hidden;

  &::before {
    content: '';
    width: 134px;
    height: 5px;
    margin-bottom: 8px;
    border-radius: 3px;
    background: currentColor;
  }
}
