@font-face { font-family: Inter; font-weight: 100 900; src: url(/fonts/inter.woff2); }

:root {
  color-scheme: light dark;
  --page: light-dark(#DFE3D8, #070B09);
  --background: light-dark(#F6F5EF, #0E1512);
  --surface: light-dark(#FFFFFF, #17211C);
  --line: light-dark(#E1E2D8, #2A3831);
  --text: light-dark(#14231B, #EDF2EE);
  --muted: light-dark(#55645B, #A3B2A9);
  --primary: light-dark(#14593A, #6FD39B);
  --on-primary: light-dark(#FFFFFF, #06210F);
  --primary-soft: light-dark(#E1EFE5, #1D3529);
  --danger: light-dark(#B3261E, #FFB4AB);
  --bezel: light-dark(#14231B, #2A3831);
  --stage-height: min(864px, 100dvh - 32px);
}

* { box-sizing: border-box; margin: 0; }

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 3vw, 48px);
  height: 100dvh;
  padding: 0 20px;
  background: var(--page);
  color: var(--text);
  font: 14px/1.4 Inter, system-ui, sans-serif;
}

.phone {
  flex: none;
  width: 410px;
  height: var(--stage-height);
  padding-top: 8px;
  overflow: hidden;
  border: 10px solid var(--bezel);
  border-radius: 36px;
  background: var(--background);
  box-shadow: 0 24px 48px -16px #14231B66;
}

.phone iframe { display: block; width: 100%; height: 100%; border: 0; }

.panel {
  display: grid;
  flex: 0 1 760px;
  grid-template: auto minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
  gap: 12px;
  height: var(--stage-height);
  overflow-y: auto;
}

.panel header { grid-column: 1 / -1; }
.column { display: flex; flex-direction: column; gap: 12px; }

section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.inbox { flex: 1; min-height: 160px; }
#mails { overflow-y: auto; }

#mails:not(:empty) + .note,
section:has(#cities:empty),
.panel :is(p, div, span):empty { display: none; }

@media (width < 1180px) {
  .panel { flex-basis: 400px; grid-template: none / minmax(0, 1fr); }
  .inbox { flex: none; max-height: 420px; }
}

@media (width < 820px) {
  body { padding: 0; }
  .phone { width: 100%; height: 100%; padding: 0; border: 0; border-radius: 0; }
  .panel { display: none; }
}
