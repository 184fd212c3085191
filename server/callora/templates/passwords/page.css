:root {
  color-scheme: light dark;
  --background: #f5f7f5;
  --card: #fff;
  --text: #1a1a1a;
  --text-secondary: #5f6661;
  --primary: #2b7a3d;
  --on-primary: #fff;
  --error: #c62828;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #222523;
    --text: #fff;
    --text-secondary: #b0b5b1;
    --primary: #7bcb8c;
    --on-primary: #0c2412;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 460px;
  margin: 0 auto;
  padding: 7vh 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 16px/1.5 Roboto, -apple-system, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 22px;
  font-weight: 700;
}

header svg {
  display: block;
  width: 48px;
  height: 48px;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  padding: 24px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
}

h1 {
  font-size: 24px;
  line-height: 1.25;
}

p {
  color: var(--text-secondary);
}

strong,
label {
  color: var(--text);
  font-weight: 500;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 14px;
}

.field input {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid #8a928c;
  border-radius: 12px;
  background: none;
  font-size: 16px;
  outline-color: var(--primary);
}

.field [aria-invalid] {
  border-color: var(--error);
}

[role='alert'] {
  color: var(--error);
}

.button {
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}
