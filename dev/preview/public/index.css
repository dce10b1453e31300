:root {
  color-scheme: light dark;
  font-family: IBMPlexSans-Regular, sans-serif;
  background: light-dark(#c9d2d5, #1d2a2e);
}

body {
  margin: 0;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #0b3640;
}

.side {
  display: none;
}

@media (min-width: 820px) {
  iframe {
    width: 390px;
    height: min(844px, 100% - 32px);
    border: 6px solid #05090b;
    border-radius: 44px;
  }

  .side {
    display: block;
    width: 340px;
    max-height: min(844px, 100% - 32px);
    overflow-y: auto;
  }
}
