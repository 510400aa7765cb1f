#alert-panel {
  position: fixed;
  inset: 0 8px auto;
  display: grid;
  justify-items: center;
  gap: 4px;
  color: #e9e3d8;
  font:
    13px/18px Inter,
    system-ui,
    sans-serif;
  pointer-events: none;
}

#alert-panel :is(strong, span, time) {
  display: block;
}

#alert-panel time {
  color: #a8a6ae;
}

/* The app moves down by the height of the summary, so that the collapsed panel covers none of it. */
body:has(#alert-panel details:not([hidden])) #root {
  box-sizing: border-box;
  padding-top: 24px;
}

#alert-panel summary {
  width: fit-content;
  margin: auto;
  padding: 0 12px;
  border-radius: 0 0 8px 8px;
  background: #2a2d3b;
  line-height: 24px;
  cursor: pointer;
  pointer-events: auto;
}

#alert-panel :is(ul, .banner) {
  box-sizing: border-box;
  width: min(374px, 100vw - 16px);
  margin: 4px 0 0;
  border: 1px solid #70748a;
  border-radius: 16px;
  background: #20232f;
  pointer-events: auto;
}

#alert-panel ul {
  display: grid;
  gap: 12px;
  padding: 12px 16px;
  list-style: none;
}

#alert-panel .banner {
  display: grid;
  grid-template-columns: 1fr 48px;
}

#alert-panel button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
