html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--ground);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* Inside the control, where neither the screen's edge nor the next row cuts it off. */
button:focus-visible,
[role]:not(input):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ground);
}

/* A phone's keyboard types codes in capitals. */
[autocapitalize='characters'] {
  text-transform: uppercase;
}

.text-probe {
  position: fixed;
  top: 0;
  width: 1px;
  overflow: hidden;
  visibility: hidden;
  font: 16px/100px sans-serif;
}

.text-probe > ::before {
  content: 'x';
}

/* react-native-web gives each text and input dir="auto". A view within a text sizes itself. */
.zoomed-text [dir='auto'] {
  zoom: var(--text-zoom);
}

.zoomed-text [dir='auto'] div:not([dir='auto'] div *) {
  zoom: calc(1 / var(--text-zoom));
}

/*
 * A covered screen keeps its size, as on a phone. With the navigator's `display: none`, a list would
 * measure its rows as empty and draw them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
