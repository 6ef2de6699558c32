* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font: 15px/20px var(--face);
  font-variant-numeric: tabular-nums;
}

body::before {
  content: '';
  position: fixed;
  inset: 0 0 auto;
  z-index: -1;
  height: 280px;
  background:
    linear-gradient(var(--line) 1px, transparent 0) 0 0 / 16px 16px,
    linear-gradient(90deg, var(--line) 1px, transparent 0) 0 0 / 16px 16px;
  mask: linear-gradient(rgb(0 0 0 / 60%), transparent);
}

h1 {
  margin-bottom: 4px;
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -0.5px;
}

p {
  color: var(--muted);
}

[role='alert'] {
  color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.tools header {
  margin-bottom: 20px;
}

.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
}

.panels > div {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

@media (width >= 800px) {
  .page {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: 24px;
    padding: 0 24px;
  }

  .phones {
    display: flex;
    gap: 20px;
    padding: 20px 0;
  }

  .desk {
    display: contents;
  }

  .desk .calculator {
    align-self: center;
    margin: 20px 0;
  }

  .tools {
    flex: 1 1 296px;
    max-width: 840px;
    max-height: 100dvh;
    padding: 28px 0 20px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .tools-handle {
    display: none;
  }
}

/* Beside two phones only one more thing fits, and the tools hold the switch that was just pressed. */
@media (800px <= width < 1620px) {
  .page:has(.phone + .phone) .calculator {
    order: 1;
  }
}

/* The phone takes the window, and the rest slides over it from a handle at its edge. */
@media (width < 800px) {
  body::before,
  .tools-open .phones,
  .page:not(.tools-open) .desk {
    visibility: hidden;
  }

  .desk {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    overflow: auto;
  }

  .desk .calculator {
    order: 1;
    margin: 0 auto 20px;
  }

  .tools {
    padding: 20px;
  }

  .tools-handle {
    position: fixed;
    top: 40%;
    right: 0;
    z-index: 1;
    display: flex;
    justify-content: end;
    width: 24px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--accent);
    cursor: pointer;
  }

  .tools-handle svg {
    width: 14px;
    height: 48px;
    border-radius: 8px 0 0 8px;
    background: var(--accentWash);
  }
}
