h1 { display: flex; align-items: center; gap: 12px; font-size: 28px; letter-spacing: -0.02em; }
h2 { color: var(--muted); font-size: 12px; letter-spacing: 0.04em; text-transform: uppercase; }
a { color: var(--primary); font-weight: 600; }
small, .note { display: block; color: var(--muted); font-size: 12px; }
strong { font-weight: 600; }
button { border: 0; background: none; color: inherit; font: inherit; }
button, label, summary { cursor: pointer; }
button:active { opacity: 0.7; }
:focus-visible, label:has(:focus-visible) { outline: 2px solid var(--primary); outline-offset: 1px; }
[role="alert"] { color: var(--danger); font-weight: 600; }

.tag {
  padding: 3px 8px;
  border-radius: 8px;
  background: #F2C14E;
  color: #14231B;
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0;
}

#logins { margin: 0 -8px; }

.login {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 5px 8px;
  border-radius: 12px;
  text-align: left;
}

.login > small { text-align: right; }
.login:hover, .chips button:hover { background: var(--primary-soft); }

.initials {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 13px;
  font-weight: 600;
}

#gateway { display: grid; gap: 8px; }
fieldset { display: flex; align-items: center; min-width: 0; padding: 0; border: 0; }
legend { float: left; width: 76px; padding: 0; }

.segments { display: flex; flex: 1; padding: 3px; border-radius: 12px; background: var(--background); }
.segments label { position: relative; flex: auto; padding: 6px; border-radius: 9px; font-size: 13px; font-weight: 600; text-align: center; }
.segments label:has(:checked) { background: var(--primary); color: var(--on-primary); }
.segments input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: inherit; }

.clock { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; font-size: 18px; font-weight: 700; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; padding: 0; list-style: none; }
.chips > * { padding: 6px 10px; border-radius: 16px; font-size: 13px; font-weight: 600; }
.chips button { border: 1px solid var(--line); }
.chips li { padding: 4px 8px; border-radius: 8px; background: var(--primary-soft); color: var(--primary); }

details { border-top: 1px solid var(--line); overflow-wrap: anywhere; }
summary { padding: 8px 0; list-style: none; }
pre { margin-bottom: 10px; padding: 12px; border-radius: 12px; background: var(--background); font: inherit; font-size: 13px; white-space: pre-wrap; }
