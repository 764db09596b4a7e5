:root {
  color-scheme: light dark;
  --background: light-dark(#f4eee3, #0a1936);
  --surface: light-dark(#fff, #12294d);
  --text: light-dark(#0c2547, #fff);
  --secondary-text: light-dark(#4f6885, #a9b8ce);
  --accent: light-dark(#0e6b93, #8fdcf5);
  --border: light-dark(#c9d2de, #3a5078);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
  max-width: 1200px;
  margin: auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

header {
  width: 100%;
  margin-bottom: 4px;
}

main,
aside {
  display: grid;
  flex: 1 1 320px;
  gap: 12px;
}

main {
  flex: 2 1 760px;
}

section,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

section {
  column-gap: 24px;
  padding: 14px 16px 16px;
  border-radius: 14px;
  background: var(--surface);
}

h2 {
  width: 100%;
  font-size: 15px;
}

h2 small {
  margin-left: 8px;
}

small,
label,
header p {
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 400;
}

label,
li {
  display: grid;
  gap: 2px;
}

input,
select,
button {
  height: 36px;
  max-width: 230px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

input[type='number'] {
  width: 88px;
}

button {
  border-color: var(--accent);
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

button.primary,
button:hover {
  background: var(--accent);
  color: var(--surface);
}

:disabled {
  opacity: 0.4;
}

ul {
  width: 100%;
  max-height: 420px;
  padding: 0;
  overflow: auto;
  overflow-wrap: anywhere;
}

#time {
  font-size: 26px;
}

#overrides {
  font:
    12px/1.7 ui-monospace,
    monospace;
}

#pushes li {
  padding: 8px 0;
  border-top: 1px solid var(--border);
  font-weight: 600;
}

#pushes:empty::before {
  content: 'None yet. Turn on an alert in the app, change the weather and run a cycle.';
  color: var(--secondary-text);
}

#error:not(:empty) {
  position: fixed;
  bottom: 24px;
  right: 24px;
  max-width: 340px;
  padding: 12px 16px;
  border-radius: 10px;
  background: #c43f3b;
  color: #fff;
}
