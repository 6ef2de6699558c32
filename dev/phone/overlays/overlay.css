/* These stand for the system's own screens: always dark, and outside the app's text size. */
.overlay[open] {
  color-scheme: dark;
  text-size-adjust: 100%;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 8px 20px 20px;
  border: 0;
  background: var(--ground);
  color: var(--ink);
  font: 17px/24px var(--face);
  text-align: center;
  --rc-drag-handle-size: 16px;
  --rc-drag-handle-bg-colour: var(--ink);
  --rc-border-color: var(--ground);
  --rc-focus-color: var(--accent);
}

.overlay :is(h1, h2) {
  margin: 0;
  font: inherit;
  font-weight: 600;
}

.overlay p {
  margin: 0;
  color: var(--muted);
  font-size: 15px;
  line-height: 20px;
  text-wrap: balance;
}

.overlay button {
  flex: none;
  cursor: pointer;
}

.overlay button:is(:active, :disabled) {
  opacity: 0.6;
}

.overlay button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.overlay-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
}

.overlay-cancel,
.overlay-done {
  min-height: 48px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  font: inherit;
}

.overlay-cancel {
  justify-self: start;
  margin-left: -8px;
  background: none;
  color: var(--accent);
}

.overlay-done {
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
}

.overlay-stage,
.overlay-notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
}

.overlay-stage {
  container-type: size;
  min-height: 120px;
}

.overlay-stage video {
  width: 100cqw;
  height: 100cqh;
}

.overlay-stage .ReactCrop__drag-handle {
  border-radius: 50%;
}

.overlay-shutter {
  align-self: center;
  width: 68px;
  height: 68px;
  padding: 4px;
  border: 3px solid var(--ink);
  border-radius: 50%;
  background: var(--ink) content-box;
}
