@font-face {
  font-family: Pretendard;
  src: url('/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  src: url('/fonts/Pretendard-SemiBold.otf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f7, #0c0f14);
  --surface: light-dark(#ffffff, #171b22);
  --surface-variant: light-dark(#e9ecf1, #232935);
  --outline: light-dark(#dee2e9, #2a313d);
  --text: light-dark(#11151c, #f2f4f7);
  --secondary-text: light-dark(#556070, #9aa4b4);
  --primary: light-dark(#1f4fd8, #8facff);
  --primary-container: light-dark(#e6edff, #1b2748);
}

[data-state='alarm'] {
  --state-text: #ffffff;
  --state-fill: #c81e27;
}
[data-state='fault'] {
  --state-text: light-dark(#8f5400, #f5b84a);
  --state-fill: light-dark(#fff1d6, #35270c);
}
[data-state='normal'] {
  --state-text: light-dark(#0a7346, #4fd49a);
  --state-fill: light-dark(#e0f4ea, #0f2e21);
}
[data-state='disabled'],
[data-state='offline'] {
  --state-text: var(--surface);
  --state-fill: var(--secondary-text);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    16px/22px Pretendard,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
h1,
h2 {
  font-size: 20px;
  line-height: 26px;
  font-weight: 600;
}
h3 {
  font-size: 16px;
  font-weight: 600;
}

header {
  background: #13224f;
  color: #ffffff;
}
header p {
  color: #b9c7f0;
  font-size: 14px;
}
header > div,
main {
  max-width: var(--page-width, 1200px);
  margin: auto;
  padding: 20px 16px;
}
main,
.column {
  display: grid;
  gap: 12px;
  align-content: start;
}

.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  justify-content: space-between;
}
.secondary {
  color: var(--secondary-text);
  font-size: 14px;
  line-height: 20px;
}
.badge,
.error {
  background: var(--state-fill);
  color: var(--state-text);
  font-weight: 600;
}
.badge {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 13px;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 13px;
  background: var(--background);
}
.segments button {
  flex: 1;
  min-height: 36px;
  padding: 0 14px;
  border-radius: 10px;
  color: var(--secondary-text);
  font-size: 14px;
  font-weight: 600;
}
.segments button:hover {
  background: var(--surface-variant);
}
.segments button[aria-pressed='true'] {
  background: var(--state-fill, var(--primary-container));
  color: var(--state-text, var(--primary));
}

#sites {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  gap: 12px;
}
#sites [aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--primary);
}
.site-layout {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 12px;
  align-items: start;
}
#panel {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 20px;
}
#zones {
  padding-block: 8px;
}
.zone {
  padding: 6px 0;
}
.zone + .zone {
  border-top: 1px solid var(--outline);
}
.zone-number {
  display: inline-block;
  width: 28px;
  font-weight: 600;
}

.message pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.login-code {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 28px;
  letter-spacing: 4px;
  user-select: all;
}
.empty {
  padding: 64px 16px;
  text-align: center;
}
