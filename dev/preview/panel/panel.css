.frame-page {
  display: flex;
  gap: 40px;
  justify-content: center;
  height: 100%;
  padding: 20px;
  box-sizing: border-box;
  background: #e9e7e3;
  color: #171614;
  font: 14px/20px Inter-Regular;
}
.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #0f0f0f;
  border-radius: 54px;
  background: #fff;
  box-shadow: 0 20px 50px rgb(0 0 0 / 20%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone::before {
  content: '';
  position: absolute;
  top: 10px;
  left: 135px;
  width: 120px;
  height: 30px;
  border-radius: 15px;
  background: #000;
}
.panel {
  width: 380px;
  overflow-y: auto;
}
.panel h1 {
  margin: 8px 0 14px;
  font: 28px Fraunces-SemiBold;
}
.panel h2 {
  margin: 0 0 8px;
  color: #7d6000;
  font: 11px Inter-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.panel section {
  margin-bottom: 10px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
  overflow-wrap: anywhere;
}
.panel p {
  margin: 4px 0;
}
.panel label {
  display: block;
}
.panel input {
  accent-color: #0f0f0f;
}
.panel button,
.panel select {
  margin: 4px 6px 0 0;
  padding: 6px 12px;
  border: 1px solid #e2dfda;
  border-radius: 16px;
  background: #f5f3ef;
  font: 13px Inter-Medium;
  cursor: pointer;
}
