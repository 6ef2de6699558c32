.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.panel h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 17px;
  font-weight: 600;
  line-height: 24px;
}

.panel h2 svg,
.panel a {
  color: var(--accent);
}

.panel small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}

.panel :is(button, label, select, input, summary) {
  cursor: pointer;
}

.panel button:active {
  opacity: 0.7;
}

.panel dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 16px;
}

.panel dt {
  color: var(--muted);
}

.panel :is(dd, code) {
  user-select: all;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
}

.panel code {
  font: 600 17px/24px var(--face);
  letter-spacing: 0.5px;
}

.slider {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr) 66px;
  gap: 8px;
  accent-color: var(--accent);
}

.slider span {
  color: var(--muted);
  text-align: end;
}

.button,
.panel select {
  flex: none;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--ground);
  color: var(--ink);
  font: inherit;
}

.button {
  font-weight: 600;
}

.button.primary {
  border: 0;
  background: var(--accent);
  color: var(--onAccent);
}

[role='switch'] {
  flex: none;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, var(--ground) 9.5px, transparent 10.5px) 0 / 26px 26px
    no-repeat var(--outline);
  transition: background 120ms;
  appearance: none;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: 100%;
}

.mail:not([open]) summary svg {
  rotate: -90deg;
}

.mail summary svg {
  flex: none;
}

.mail p {
  margin-top: 8px;
  padding: 12px;
  border-radius: 8px;
  background: var(--ground);
  color: var(--ink);
  white-space: pre-wrap;
}
