.simulator {
  --system-font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: safe center;
  gap: 36px;
  padding: 0 16px 0 28px;
  overflow: hidden auto;
  background: var(--separator);
  color: var(--text);
  font: 13px/1.4 var(--system-font);
}

.watches {
  display: flex;
  flex: 0 1 860px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  min-height: min(720px, 100dvh - 48px);
  padding: 24px 0;
}

.watches > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
}

.watches > header > div {
  flex: 1 1 300px;
}

.watches > header h1 {
  margin: 0;
  font:
    24px/32px Literata_600SemiBold,
    serif;
}

.watches h2 {
  margin: 0;
  font-size: 14px;
}

.watches p {
  margin: 0;
  opacity: 0.75;
}

.watch-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(256px, 1fr));
  gap: 12px;
}

.watch-column {
  display: flex;
  flex-direction: column;
}

.watch-column > :is(h2, p) {
  text-align: center;
}

.watch-stage {
  display: grid;
  place-items: center;
  min-height: 290px;
}

.panel {
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--background);
  font-size: 12px;
  accent-color: var(--accent);
}

.watch-panel {
  display: grid;
  flex: 1;
  grid-template-columns: auto auto;
  margin-top: 12px;
}

.phone-panel {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 14px;
}

.notice-text {
  flex: 1;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 28px;
  cursor: pointer;
}

.panel input {
  margin: 0;
}

:is(.watches > header, .panel, .alert) :is(button, select) {
  padding: 0.6em 1.1em;
  border: 0;
  border-radius: 999px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.simulator button.primary {
  background: var(--accent);
  color: var(--onAccent);
}

.simulator button.destructive {
  color: var(--destructive);
}

.view-toggle {
  display: none;
}

@media (max-width: 760px) {
  .watches {
    position: fixed;
    inset: 0;
    min-height: 0;
    padding: 20px;
    overflow: auto;
    background: var(--separator);
    /* The watches keep their layout while hidden, so their lists keep their positions. */
    visibility: hidden;
  }

  .watches.open {
    visibility: visible;
  }

  /* It fits into the app's gutter, so it covers no content. */
  .view-toggle {
    position: fixed;
    top: 42%;
    right: 0;
    display: grid;
    place-items: center;
    width: 20px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 12px 0 0 12px;
    background: var(--text);
    color: var(--background);
  }
}
