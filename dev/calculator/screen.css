/* Only greys, as on the real screen. */
.lcd {
  display: flex;
  flex-direction: column;
  width: 320px;
  height: 240px;
  overflow: hidden;
  border-radius: 3px;
  background: #fff;
  color: #000;
  font-size: 16px;
  line-height: 21px;
  overflow-wrap: anywhere;
}

.lcd * {
  outline-color: #777;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.lcd img {
  width: 100%;
  height: 100%;
  filter: grayscale();
}

.lcd small {
  font-size: 13px;
  line-height: 18px;
}

.lcd .middle {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 14px;
  padding: 12px 36px;
  overflow-y: auto;
  text-align: center;
}

.lcd code {
  font:
    700 40px/44px ui-monospace,
    Menlo,
    Consolas,
    monospace;
  user-select: all;
  white-space: nowrap;
}

.lcd .menu {
  position: relative;
  overflow-y: auto;
}

.lcd .menu button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  height: 40px;
  padding: 0 12px;
  border-bottom: 1px solid #ddd;
  text-align: start;
  white-space: nowrap;
}

.lcd .menu button:has(svg) {
  height: 60px;
  padding: 0 20px;
  font-size: 18px;
}

.lcd .menu span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.lcd .menu [aria-current='true'] {
  background: #e2e2e2;
  box-shadow: inset 4px 0 #000;
}

.lcd input {
  width: 170px;
  padding: 4px;
  border-bottom: 2px solid;
  outline: 0;
  font-size: 30px;
  letter-spacing: 8px;
  text-align: center;
}

.lcd textarea {
  flex: 1;
  padding: 8px 10px;
  outline: 0;
  font-size: 19px;
  line-height: 26px;
  resize: none;
}

.lcd .suggestions:not(:empty) {
  display: flex;
  flex: none;
  gap: 6px;
  padding: 4px 8px;
  overflow-x: auto;
  background: #eee;
  white-space: nowrap;
}

.lcd :is(.suggestions, .chat) button {
  padding: 1px 10px;
  border: 1px solid;
  border-radius: 13px;
  background: #fff;
  font-size: 14px;
}

/* The reversed column keeps the latest message in view. */
.lcd .chat {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 6px 10px;
  overflow-y: auto;
  white-space: pre-wrap;
}

.lcd .chat > div {
  display: grid;
  gap: 5px;
}

.lcd .chat + textarea {
  flex: none;
  height: 38px;
  border-top: 1px solid;
  font: inherit;
}
