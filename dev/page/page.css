:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #1e293b);
  --quiet: light-dark(#475569, #94a3b8);
  --brand: light-dark(#1e40af, #60a5fa);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  font:
    14px/1.45 system-ui,
    sans-serif;
  color: light-dark(#0f172a, #f1f5f9);
  background: light-dark(#e2e8f0, #020617);
}
h1,
h2,
p,
ol,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 13px;
  color: var(--quiet);
}
p,
label {
  color: var(--quiet);
}
a {
  color: var(--brand);
  white-space: nowrap;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
  padding: 10px 24px;
  background: var(--card);
}
.name {
  flex: 1 0 auto;
}
.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  counter-reset: step;
}
.steps li::before {
  counter-increment: step;
  content: counter(step);
  display: inline-grid;
  place-items: center;
  width: 22px;
  height: 22px;
  margin-right: 6px;
  border-radius: 50%;
  font-weight: 700;
  color: #0f172a;
  background: #fbbf24;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  max-width: 1500px;
  margin: auto;
  padding: 12px 16px 32px;
}
.device {
  display: flex;
  flex-direction: column;
  gap: 6px;
  width: 372px;
  height: 770px;
}
.device.tablet {
  flex: 1 1 640px;
}
.controls {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 10px;
}
select {
  flex: 1;
  min-width: 0;
  padding: 4px 0;
  border: 0;
  font: inherit;
  font-weight: 600;
  color: inherit;
  background: light-dark(#e2e8f0, #020617);
}
iframe {
  flex: 1;
  width: 100%;
  border: 6px solid light-dark(#0f172a, #475569);
  border-radius: 28px;
  background: var(--card);
}
aside {
  flex: 1 1 170px;
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-height: 770px;
  padding-top: 34px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
#lock strong {
  font-size: 28px;
}
#lock.open,
#lock.open * {
  color: #ffffff;
  background: #047857;
}
.outbox {
  flex: 1 1 200px;
  display: flex;
  flex-direction: column;
  min-height: 0;
}
#outbox {
  flex: 1 1 0;
  overflow-y: auto;
  font-size: 13px;
  overflow-wrap: anywhere;
}
#outbox li {
  padding: 8px 0;
  border-bottom: 1px solid light-dark(#e2e8f0, #334155);
  white-space: pre-line;
}
#outbox li::first-line {
  font-weight: 700;
}
