.slider {
  appearance: none;
  width: 100%;
  margin: 0;
  background: var(--track-fill) center / 100% 4px no-repeat;
  cursor: pointer;
}

/* A browser drops a whole rule that has a selector it does not know, so these two cannot be merged. */
.slider::-webkit-slider-thumb {
  appearance: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--thumb-color);
}

.slider::-moz-range-thumb {
  width: 24px;
  height: 24px;
  border: 0;
  border-radius: 50%;
  background: var(--thumb-color);
}
