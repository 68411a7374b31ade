@font-face {
  font-family: 'Noto Sans';
  src: url(regular.ttf);
}
@font-face {
  font-family: 'Noto Sans';
  font-weight: 600;
  src: url(semibold.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 2px solid var(--green-ink);
  outline-offset: 2px;
}
body {
  background: var(--canvas);
  color: var(--text);
  font:
    14px/20px 'Noto Sans',
    sans-serif;
}
h1,
h2,
h3,
strong {
  color: var(--heading);
  font-weight: 600;
}
h1,
h2 {
  font-size: 18px;
  line-height: 24px;
}
h3 {
  font-size: 15px;
}
p,
small {
  color: var(--quiet);
}
h3,
p,
code {
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  padding: 12px max(16px, 50% - 604px);
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}
header img {
  width: 32px;
  border-radius: 8px;
}
header h1 {
  margin-right: auto;
}
main {
  display: grid;
  gap: 16px;
  max-width: 1240px;
  margin: auto;
  padding: 24px 16px;
}
main > div,
.body {
  display: grid;
  gap: 16px;
  align-content: start;
}
@media (min-width: 960px) {
  main {
    grid-template-columns: 1fr 400px;
  }
}
section {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
section > p {
  margin: 2px 0 16px;
}
article {
  padding: 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
}

form {
  display: flex;
  gap: 6px;
}
form[aria-busy] {
  opacity: 0.6;
}
button,
input,
select {
  min-height: 40px;
  padding: 0 10px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--card);
  color: var(--heading);
  font: inherit;
}
button {
  border-color: transparent;
  background: var(--green-wash);
  color: var(--green-ink);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  border-color: currentColor;
}
button:active {
  opacity: 0.85;
}
[type='number'] {
  width: 84px;
}
[type='search'] {
  width: 100%;
  margin-bottom: 16px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}
.switch {
  min-height: 32px;
  border-color: var(--hairline);
  border-radius: 999px;
  background: var(--inset);
  color: var(--text);
  font-weight: 400;
}
.switch[aria-pressed='true'] {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--white);
}

.pill {
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.figure {
  font-size: 28px;
  line-height: 36px;
  font-variant-numeric: tabular-nums;
}
.figure small {
  font-size: 14px;
}
.nothing {
  padding: 20px;
  border-radius: 12px;
  background: var(--inset);
  text-align: center;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 12px;
}
.charger {
  display: flex;
  gap: 16px;
}
.charger > :last-child {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: start;
}
.charger p {
  font-size: 12px;
  line-height: 16px;
}
.charger form {
  margin-top: auto;
}
.sticker {
  display: grid;
  flex: 0 0 132px;
  gap: 6px;
  align-content: start;
  font-size: 12px;
  text-align: center;
}
.sticker svg {
  display: block;
  border: 1px solid var(--hairline);
  border-radius: 8px;
}
.sticker code {
  user-select: all;
}
.session {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
}
.session .buttons {
  grid-column: 1 / -1;
}

output:not(:empty) {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin: auto;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--feature);
  color: var(--white);
}
::placeholder {
  color: var(--quiet);
}
