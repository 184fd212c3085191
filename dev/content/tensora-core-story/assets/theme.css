@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url(fonts/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url(fonts/Roboto-Medium.ttf);
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url(fonts/Roboto-Bold.ttf);
}

.tensora {
  --product: 'Tensora';
  --dark: #7a1633;
  --accent: #b23553;
  --tint: #fbeef1;
}
.glycora {
  --product: 'Glycora';
  --dark: #0b4a6f;
  --accent: #1f7aa8;
  --tint: #e9f3f9;
}
.pulmera {
  --product: 'Pulmera';
  --dark: #0c5c55;
  --accent: #1f8f83;
  --tint: #e6f5f2;
}
.osteva {
  --product: 'Osteva';
  --dark: #7a4a0b;
  --accent: #b57a22;
  --tint: #fbf2e3;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --muted: #5d6168;
  --comparator: #a3a9b1;
  --rule: #e4e6e9;
  color: #1d1f23;
  font:
    24px/1.35 Roboto,
    sans-serif;
}
h1 {
  font-size: 92px;
  line-height: 1.05;
  letter-spacing: -2px;
}
h2 {
  color: var(--dark);
  font-size: 46px;
  line-height: 1.12;
  letter-spacing: -0.8px;
}
h3 {
  font-size: 27px;
  line-height: 1.2;
}
h2,
.subtitle {
  text-wrap: balance;
}
small {
  color: var(--muted);
  font-size: 18px;
}

/* Slides */
.slide {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 22px;
  width: 1024px;
  height: 768px;
  padding: 60px 72px 92px;
  overflow: hidden;
  background: white;
  break-inside: avoid;
  isolation: isolate;
}
.slide::before {
  content: var(--product);
  position: absolute;
  right: 72px;
  bottom: 28px;
  color: var(--dark);
  font-size: 26px;
  font-weight: 700;
}
.slide::after {
  content: 'Fictional product and data, for demonstration only. Not medical advice.';
  position: absolute;
  left: 72px;
  bottom: 32px;
  color: var(--muted);
  font-size: 15px;
}
.eyebrow {
  margin-bottom: -12px;
  color: var(--muted);
  font-size: 18px;
  font-weight: 700;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.cover {
  --muted: #ffffffd9;
  gap: 18px;
  padding-top: 88px;
  background: var(--dark);
  color: white;
}
.cover::before {
  content: '';
  z-index: -1;
  right: 0;
  bottom: 0;
  width: 630px;
  height: 590px;
  border-radius: 590px 0 0;
  background: var(--accent);
}
.cover::after {
  width: 270px;
}
.cover h2 {
  color: white;
  font-size: 60px;
}
.subtitle {
  max-width: 520px;
  font-size: 42px;
  line-height: 1.2;
}
.dedication {
  max-width: 400px;
  color: var(--muted);
}
.illustration {
  position: absolute;
  right: 64px;
  bottom: 96px;
  width: 420px;
  height: 400px;
  overflow: visible;
  fill: white;
  stroke-linecap: round;
  stroke-linejoin: round;
}
/* The manifests' hotspots cover this rectangle. */
.cover-button {
  position: absolute;
  top: 564px;
  left: 72px;
  width: 302px;
  border-radius: 38px;
  background: white;
  color: var(--dark);
  font-size: 30px;
  font-weight: 500;
  line-height: 76px;
  text-align: center;
}

/* Layout */
.row {
  display: flex;
  gap: 22px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 22px;
}
.row > *,
.column > .card,
.fill {
  flex: 1;
  min-width: 0;
}
.row > .wide {
  flex: 2.2;
}
.card {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  padding: 20px 28px;
  border-radius: 24px;
  background: var(--tint);
}
.card.top-aligned {
  padding: 26px 28px;
  justify-content: flex-start;
}
.card.centered {
  align-items: center;
  gap: 14px;
  text-align: center;
}
.card.filled {
  --muted: #ffffffd9;
  background: var(--dark);
  color: white;
}
.figure {
  color: var(--dark);
  font-size: 64px;
  font-weight: 700;
  line-height: 1;
  letter-spacing: -1.5px;
  white-space: nowrap;
}
.filled .figure {
  color: white;
}
.callout {
  padding: 18px 28px;
  border-radius: 18px;
  background: var(--dark);
  color: white;
}
.step-number {
  flex: none;
  width: 56px;
  margin-bottom: 10px;
  border-radius: 50%;
  background: var(--dark);
  color: white;
  font-size: 28px;
  line-height: 56px;
  text-align: center;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.6em 22px;
  border-bottom: 2px solid var(--rule);
  text-align: left;
}
th {
  color: var(--muted);
  font-size: 0.8em;
}
th:nth-child(2),
td:nth-child(2) {
  background: var(--tint);
  color: var(--dark);
  font-weight: 700;
}
th:nth-child(2) {
  border-radius: 18px 18px 0 0;
}

/* Charts. --value is a percentage of the bar's track or of the ring. */
.bars {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 10px;
}
.bars h3 {
  font-size: 23px;
  font-weight: 500;
}
.bar + h3 {
  margin-top: 18px;
}
.bar {
  display: flex;
  justify-content: space-between;
  width: var(--value);
  padding: 0 18px;
  border-radius: 6px 14px 14px 6px;
  background: var(--dark);
  color: white;
  font-size: 22px;
  line-height: 52px;
  white-space: nowrap;
}
.bar.comparator {
  background: var(--rule);
  color: inherit;
}
.ring {
  flex: none;
  width: 200px;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, var(--tint) 75%, transparent 76%),
    conic-gradient(var(--accent) var(--value), white 0);
  color: var(--dark);
  font-size: 54px;
  line-height: 200px;
  text-align: center;
}
[data-line-chart] svg {
  display: block;
  overflow: visible;
  fill: var(--muted);
  font-size: 18px;
}
[data-pictogram] {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 26px 18px;
  align-content: center;
}

/* Controls */
.options {
  display: flex;
  gap: 12px;
}
.options label {
  flex: 1;
  border: 2px solid var(--rule);
  border-radius: 18px;
  padding: 20px;
  font-weight: 500;
}
input {
  accent-color: var(--dark);
}
input[type='radio'] {
  width: 26px;
  height: 26px;
  margin-right: 8px;
  vertical-align: -4px;
}
input[type='range'] {
  width: 100%;
  height: 64px;
  background: linear-gradient(var(--rule), var(--rule)) center / 100% 12px no-repeat;
  -webkit-appearance: none;
  appearance: none;
}
input[type='range']::-webkit-slider-thumb {
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--dark);
  -webkit-appearance: none;
}
button {
  padding: 20px 28px;
  border: 0;
  border-radius: 40px;
  background: white;
  color: var(--dark);
  font: inherit;
  font-weight: 500;
}
button:disabled {
  background: var(--accent);
  color: white;
}
