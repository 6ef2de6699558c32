/* A thing on the desk: it keeps its colours in light and dark. */
.calculator {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 14px;
  width: 372px;
  padding: 18px 16px 28px;
  border-radius: 26px 26px 44px 44px;
  background: linear-gradient(#24424b, #172e35);
  box-shadow:
    inset 0 1px 0 rgb(255 255 255 / 18%),
    inset 0 -5px 0 rgb(0 0 0 / 28%),
    0 14px 32px -12px rgb(4 37 43 / 50%);
  color: #e7f0f2;
  color-scheme: light;
}

.calculator :is(button, input, textarea) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.calculator button {
  cursor: pointer;
}

.make {
  display: flex;
  justify-content: space-between;
  padding: 0 10px;
  color: #b3c7cd;
  font-size: 11px;
  letter-spacing: 2px;
  line-height: 14px;
  text-transform: uppercase;
}

.make b {
  color: #fff;
  font-size: 13px;
  letter-spacing: 3px;
}

.glass {
  padding: 0 10px;
  border-radius: 14px;
  background: #081114;
  box-shadow: 0 1px 0 rgb(255 255 255 / 12%);
  color: #9fdde7;
  font-size: 12px;
  line-height: 15px;
}

.signs,
.signs span {
  display: flex;
  flex: none;
  align-items: center;
  gap: 3px;
}

.signs {
  gap: 10px;
  height: 30px;
}

.signs h2 {
  flex: 1;
  overflow: hidden;
  font-size: 13px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.signs svg {
  width: 14px;
  height: 14px;
}

.glass output {
  display: flex;
  align-items: center;
  min-height: 38px;
  padding: 4px 0;
  overflow-wrap: anywhere;
}

.soft-keys,
.keypad {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 11px 9px;
  padding: 0 6px;
}

.soft-keys {
  grid-template-columns: repeat(4, 1fr);
}

.calculator .key {
  display: grid;
  place-content: center;
  place-items: center;
  height: 40px;
  padding: 0;
  border-radius: 9px;
  background: #35555f;
  box-shadow:
    inset 0 1px 0 rgb(255 255 255 / 16%),
    0 3px 0 #0b181c;
  font-size: 19px;
  user-select: none;
}

.calculator button.key:active {
  box-shadow: none;
  translate: 0 3px;
}

.calculator .key:focus-visible {
  outline-color: #fff;
}

.key svg {
  width: 18px;
  height: 18px;
}

.key var {
  font: italic 22px serif;
}

.calculator .key.digit {
  background: #e7f0f2;
  color: #10242b;
  font-weight: 600;
}

.calculator .key:is(.control, .soft) {
  background: #12252b;
}

.key small {
  font-size: 10px;
  line-height: 12px;
}

.calculator .key.soft {
  height: 32px;
  border-radius: 16px;
  font-size: 14px;
  font-weight: 600;
}

.calculator .key.enter {
  font-size: 15px;
  font-weight: 600;
}

.calculator button.key:is(.enter, [aria-pressed='true'], .soft:last-child:not([aria-pressed])) {
  background: #5ccbdc;
  color: #04252b;
}

@media (height < 780px) {
  .calculator {
    gap: 10px;
    padding-block: 14px 24px;
  }

  .keypad .key:not(.control) {
    height: 32px;
  }
}
