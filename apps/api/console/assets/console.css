:root {
  color-scheme: light dark;
  --background: light-dark(#F6F5EF, #0E1512);
  --surface: light-dark(#FFFFFF, #17211C);
  --line: light-dark(#E1E2D8, #2A3831);
  --field-line: light-dark(#8A968E, #62736A);
  --text: light-dark(#14231B, #EDF2EE);
  --muted: light-dark(#55645B, #A3B2A9);
  --primary: light-dark(#14593A, #6FD39B);
  --on-primary: light-dark(#FFFFFF, #06210F);
  --primary-soft: light-dark(#E1EFE5, #1D3529);
  --warning: light-dark(#6B4200, #F5D58A);
  --warning-soft: light-dark(#FCEFD0, #3A2E10);
  --danger: light-dark(#B3261E, #FFB4AB);
  --danger-soft: light-dark(#FBE7E4, #3F1D1A);
  --flag: #F2C14E;
  --on-flag: #14231B;
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 32px; line-height: 1.2; letter-spacing: -0.6px; }
h2 { font-size: 17px; }
a { color: var(--primary); font-weight: 600; }
small { display: block; color: var(--muted); font-size: 14px; }
blockquote { padding: 12px 16px; border-left: 4px solid var(--line); border-radius: 8px; background: var(--background); }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 8px 24px; }
dt { color: var(--muted); }

.signed-out { max-width: 420px; margin: 15vh auto; padding: 16px; }
.signed-out header { margin-bottom: 24px; }
.signed-in header { display: flex; flex-direction: column; gap: 24px; padding: 24px 16px; background: var(--surface); }
.signed-in main { max-width: 1200px; padding: 32px 16px; }
.brand { display: flex; align-items: center; gap: 12px; font-size: 17px; font-weight: 700; }
header nav { display: flex; flex-wrap: wrap; flex-grow: 1; }
header nav a { display: flex; justify-content: space-between; align-items: center; gap: 8px; min-height: 44px; padding: 0 12px; border-radius: 12px; color: var(--text); font-weight: 500; text-decoration: none; }
header nav a:hover, header nav [aria-current="page"] { background: var(--primary-soft); color: var(--primary); }

@media (min-width: 800px) {
  .signed-in { display: grid; grid-template-columns: 240px minmax(0, 1fr); }
  .signed-in header { position: sticky; top: 0; height: 100vh; overflow-y: auto; border-right: 1px solid var(--line); }
  .signed-in main { padding: 32px; }
  header nav { flex-flow: column nowrap; }
}

.stack { display: flex; flex-direction: column; gap: 12px; }
main.stack { gap: 16px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr)); gap: 16px; }
.narrow { max-width: 600px; }
.card, .table { border: 1px solid var(--line); border-radius: 12px; background: var(--surface); }
.card { padding: 16px; }
.empty { padding: 48px 16px; color: var(--muted); text-align: center; }
.photo { display: block; width: 112px; height: 112px; border-radius: 8px; object-fit: cover; }
.count, .tag { padding: 2px 8px; border-radius: 8px; font-size: 12px; font-weight: 600; }
.count { background: var(--flag); color: var(--on-flag); }
.tag { background: var(--warning-soft); color: var(--warning); }
.notice { padding: 12px 16px; border-radius: 8px; background: var(--primary-soft); color: var(--primary); font-weight: 500; }
.notice.danger { background: var(--danger-soft); color: var(--danger); }

.table { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-size: 14px; }
th { color: var(--muted); font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
th, td { padding: 12px 16px; text-align: left; white-space: nowrap; }
td { border-top: 1px solid var(--line); }
td:first-child { min-width: 220px; white-space: normal; }
summary { cursor: pointer; }
details p { margin: 8px 0; }
.user-text { white-space: pre-line; }

.button, .tabs a { display: inline-flex; justify-content: center; align-items: center; min-height: 44px; padding: 0 16px; border: 1px solid var(--line); border-radius: 12px; background: var(--surface); color: var(--text); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
.button:hover { filter: brightness(0.95); }
.tabs a { border-radius: 22px; }
.button.primary, .tabs [aria-current="page"] { border-color: transparent; background: var(--primary); color: var(--on-primary); }
.button.danger { color: var(--danger); }
.button.primary.danger { background: var(--danger); color: var(--on-primary); }

label { display: flex; flex-direction: column; gap: 4px; font-size: 14px; font-weight: 600; }
input, textarea { min-height: 44px; padding: 10px 12px; border: 1px solid var(--field-line); border-radius: 12px; background: var(--surface); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
[type="search"] { flex: 0 1 420px; min-width: 0; }
::placeholder { color: var(--muted); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

@media (max-width: 799px) {
  .signed-in header { display: grid; grid-template-columns: 1fr auto; gap: 4px; padding: 8px 16px; }
  .signed-in main { padding-top: 16px; }
  header nav { grid-area: 2 / 1 / auto / -1; margin: 0 -8px; font-size: 14px; }
  header nav a { gap: 4px; padding: 0 8px; }
  header form small { display: none; }
  [type="search"] { flex: 1 1 160px; }
  dl { grid-template-columns: 1fr; gap: 0; }
  dd + dt { margin-top: 8px; }
}
