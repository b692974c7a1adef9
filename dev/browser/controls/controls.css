body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 40px;
  min-height: 100vh;
  margin: 0;
  background: #d9dbe8;
  color: #2d3748;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  background: #fafbfc;
  box-shadow: 0 12px 40px #1e1b4b33;
}

aside {
  width: 300px;
  padding: 16px;
}
h1 {
  font-size: 18px;
}
h2 {
  margin: 20px 0 6px;
  font-size: 14px;
}
p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
label {
  display: block;
}

button,
input,
select {
  margin: 0 4px 4px 0;
  padding: 6px 10px;
  border: 1px solid #a6adc8;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

@media (max-width: 500px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
}
