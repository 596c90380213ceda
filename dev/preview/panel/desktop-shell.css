.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e8ebf0;
  color: #14161a;
  font:
    14px/20px system-ui,
    sans-serif;
}

.shell .phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #14161a;
  border-radius: 36px;
  background: white;
  box-shadow: 0 20px 50px rgb(0 0 0 / 20%);
}

.shell .panel {
  width: 290px;
  padding: 20px;
  border-radius: 18px;
  background: white;
  font-variant-numeric: tabular-nums;
}

.shell h1 {
  margin: 0;
  font-size: 20px;
}
.shell h2 {
  margin: 20px 0 4px;
  font-size: 14px;
}
.shell p {
  margin: 4px 0;
  color: #55585f;
}
.shell [role='alert'] {
  color: #b00014;
}
.shell .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 32px;
}
.shell .row input {
  width: 18px;
  height: 18px;
  accent-color: #14161a;
}
.shell .buttons {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.shell .buttons > * {
  flex: 1;
  padding: 8px 0;
  border: 0;
  border-radius: 8px;
  background: #eceef2;
  font: inherit;
  text-align: center;
  cursor: pointer;
}

.shell .buttons .primary {
  background: #14161a;
  color: white;
}
.shell .buttons label input {
  position: absolute;
  width: 0;
  opacity: 0;
}
