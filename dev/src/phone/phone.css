.phone {
  --scrim: rgb(0 0 0 / 42%);
  position: sticky;
  top: 24px;
  display: flex;
  flex: none;
  flex-direction: column;
  max-height: calc(100dvh - 48px);
  overflow: hidden;
  border-radius: 44px;
  background: var(--background);
  box-shadow:
    0 0 0 8px #0b0b0c,
    0 0 0 10px #55575c,
    0 24px 60px rgb(0 0 0 / 28%);
}

.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone [role='tab'] * {
  font-family: var(--system-font) !important;
}

.phone-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.status-bar {
  position: relative;
  flex: none;
  padding-left: 12%;
  font-size: 16px;
  font-weight: 600;
  line-height: 50px;
}

.status-bar::after {
  content: '';
  position: absolute;
  inset: 10px 35% 8px;
  border-radius: 16px;
  background: black;
}

.sheet-overlay {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: var(--scrim);
}

.phone:has(.sheet-overlay:not([aria-hidden='true'] *)) .status-bar {
  background: var(--scrim);
}

.sheet-scrim {
  flex: 1 0 12px;
  border: 0;
  background: none;
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 28px 28px 0 0;
  box-shadow: 0 -1px 0 var(--separator);
}

.sheet::after {
  content: '';
  position: absolute;
  top: 8px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: var(--separator);
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-up 220ms ease-out;
  }
}

@keyframes slide-up {
  from {
    transform: translateY(48px);
    opacity: 0;
  }
}

.alert-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--scrim);
}

.alert {
  width: 248px;
  padding: 20px;
  border-radius: 28px;
  background: var(--surface);
  font-size: 17px;
  overflow-wrap: anywhere;
}

.alert p {
  margin: 8px 0 20px;
  color: var(--secondaryText);
  font-size: 15px;
}

.alert-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.alert-buttons button {
  flex: 1;
  min-height: 48px;
  font-size: 16px;
}

@media (max-width: 760px) {
  .phone {
    position: fixed;
    inset: 0;
    min-width: 100%;
    max-width: 100%;
    min-height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .status-bar {
    display: none;
  }
}

/*
 * A covered route keeps its layout, as on a phone. Under the router's `display: none`, a virtualized
 * list measures its rows as 0 high and mounts all of them.
 */
.phone-app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
