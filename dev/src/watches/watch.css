.watch-case {
  position: relative;
  padding: 7px;
  border: 3px solid #55575c;
  border-radius: 50%;
  outline: none;
  background: black;
  box-shadow: 0 12px 28px rgb(0 0 0 / 26%);
  user-select: none;
}

.watch-case:focus-within {
  border-color: #8a8d94;
}

.watch-screen {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 50%;
}

.watch-screen * {
  scrollbar-width: none;
}

.watch-case.square {
  border-radius: 42px;
}

.watch-case.square .watch-screen {
  border-radius: 32px;
}

.watch-crown {
  position: absolute;
  top: calc(50% - 22px);
  right: -14px;
  display: grid;
  width: 12px;
  height: 44px;
  border-radius: 0 5px 5px 0;
  background: repeating-linear-gradient(#6b6e75 0 2px, #3d3f44 2px 4px);
}

.watch-crown button,
.watch-button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.watch-button {
  position: absolute;
  top: calc(76% - 17px);
  left: calc(95.5% - 3px);
  width: 8px;
  height: 34px;
  border-radius: 0 4px 4px 0;
  background: #55575c;
  rotate: 30deg;
}

.square .watch-crown {
  top: 20%;
}

.square .watch-button {
  top: 56%;
  left: calc(100% + 1px);
  height: 52px;
  rotate: none;
}
